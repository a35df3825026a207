import { MAX_CLIP_S, MAX_PHOTO_PIXELS } from '@convoy/contract';
import { t } from '@convoy/words';
import type { Flaw } from './job';

export function describeFlaw(flaw: Flaw): string {
  switch (flaw.kind) {
    case 'damaged':
      return flaw.of === 'clip'
        ? t('That clip is damaged or cut off')
        : t('That photo is damaged or cut off');
    case 'cut-off':
      return flaw.of === 'clip' ? t('That clip is cut off') : t('That photo is cut off');
    case 'no-picture':
      return t('That clip has no picture, or is cut off');
    case 'unsupported-video':
      return t('That clip’s video format is not supported. Use H.264 or HEVC.');
    case 'too-many-pixels':
      return t('A photo can be at most {limit} megapixels', { limit: MAX_PHOTO_PIXELS / 1e6 });
    case 'too-long':
      return t('A clip can be at most {limit} seconds; that one is {seconds}', {
        limit: MAX_CLIP_S,
        seconds: Math.ceil(flaw.durationS),
      });
  }
}
