import { act, render, screen } from '@testing-library/react-native';
import { Modal, Platform, Share, Text } from 'react-native';
import { Gallery } from '@/features/media/Gallery';
import { audio } from '@/platform/audio';
import { shareLink } from '@/platform/share-link';
import { SheetLayer } from '@/ui/SheetLayer';
import { sound } from './fakes/audio';
import { clips } from './fakes/video';
import { showScreen } from './support/app';

const IS_IOS = Platform.OS === 'ios';

test('on iOS no sheet is a modal, which could be left behind, and all make way for the share sheet', async () => {
  render(
    <SheetLayer title="Outer">
      <SheetLayer title="Inner">
        <Text>Invite</Text>
      </SheetLayer>
    </SheetLayer>,
  );
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(IS_IOS ? 0 : 2);
  let closeShareSheet;
  jest.spyOn(Share, 'share').mockReturnValue(new Promise((resolve) => (closeShareSheet = resolve)));
  act(() => void shareLink('Join us:', 'https://convoy.example.org'));
  (IS_IOS ? expect(screen.getByText('Invite')).not : expect(screen.getByText('Invite'))).toBeVisible();
  await act(async () => closeShareSheet());
  expect(screen.getByText('Invite')).toBeVisible();
});

test('a clip that scrolls into view leaves an open microphone recording', async () => {
  await audio.openMicrophone(() => {}, { isHandsFree: true, onStopped() {} });
  const clip = { id: '1', kind: 'clip', url: '/media/1.mp4', width: 4, height: 3 };
  await showScreen(<Gallery media={[clip]} alt="A clip" isInView />);
  expect(sound.recorder).toBe('recording');
  await act(() => audio.closeMicrophone());
  expect(clips.playCount).toBe(1);
});
