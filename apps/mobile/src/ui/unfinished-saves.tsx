import { describeError } from '@convoy/client';
import { t } from '@convoy/words';
import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { driver } from '@/driver';
import { holdPage } from '@/platform/leaving';
import { Button } from './Button';
import { layout, SPACE } from './layout';
import { Notice } from './Notice';
import { useColors } from './theme';

/** A save that failed after its form had closed, with all that the form needs to open as it was. */
interface FailedSave {
  id: string;
  title: string;
  error: unknown;
  href?: `/${string}`;
  values: unknown;
  defaultValues: unknown;
  release: () => void;
}

const useFailed = create<{ saves: FailedSave[] }>(() => ({ saves: [] }));

/** A browser asks before its tab is closed on a save. */
export function whileSaving<Result>(saving: Promise<Result>): Promise<Result> {
  return saving.finally(holdPage());
}

export function keepFailedSave(save: FailedSave): void {
  useFailed.setState(({ saves }) => ({ saves: [...saves, save] }));
}

export function failedSaveAt(href: string | undefined): FailedSave | undefined {
  return useFailed.getState().saves.find((save) => href !== undefined && save.href === href);
}

export function forgetFailedSave(save: FailedSave): void {
  useFailed.setState(({ saves }) => ({ saves: saves.filter((other) => other !== save) }));
}

function discard(save: FailedSave): void {
  forgetFailedSave(save);
  save.release();
}

driver.session.onSignOut(async () => useFailed.getState().saves.forEach(discard));

/** Shows the oldest until it is dealt with. It is a bar and not a dialog, since its reader may be driving by now. */
export function FailedSaves(): ReactNode {
  const colors = useColors();
  const save = useFailed(({ saves }) => saves[0]);
  useEffect(() => save && holdPage(), [save]);
  if (!save) return null;
  const { title, error, href } = save;
  return (
    <SafeAreaView edges={['bottom', 'left', 'right']} style={{ backgroundColor: colors.background }}>
      <View style={[layout.column, styles.bar]}>
        <Notice tone="error" title={title} message={describeError(error)} />
        <View style={layout.row}>
          <Button
            kind="secondary"
            label={href ? t('Discard it') : t('OK')}
            style={layout.fill}
            onPress={() => discard(save)}
          />
          {href && (
            <Button label={t('Open it again')} style={layout.fill} onPress={() => router.push(href)} />
          )}
        </View>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ bar: { gap: SPACE.s, padding: SPACE.s } });
