import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { driver } from '@/driver';
import { ServerView } from '@/features/account/ServerView';
import { WelcomeView } from '@/features/account/WelcomeView';
import { showScreen } from './support/app';

jest.mock('expo-router', () => ({
  router: {},
  useIsFocused: () => true,
  Link: require('react-native').Text,
}));

const press = (label) => fireEvent.press(screen.getByLabelText(label));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

test('signing up keeps the session where it can be read on a locked phone', async () => {
  const email = `${driver.ports.randomUuid()}@example.com`;
  await showScreen(<WelcomeView />);
  type('Email', email);
  type('Password', 'long enough');
  press('Create account');

  await waitFor(() =>
    expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('session', expect.stringContaining(email), {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  );
});

test('another server can be entered, and a wrong address is refused', async () => {
  await showScreen(<ServerView isFirstRun />);
  type('Server address', 'not an address');
  press('Connect');
  expect(await screen.findByText(/Enter an address like/)).toBeTruthy();

  const other = process.env.TEST_SERVER_URL.replace('localhost', '127.0.0.1');
  type('Server address', ` ${other}/join/ABC234 `);
  press('Connect');
  await waitFor(() => expect(driver.session.serverUrl).toBe(other));
});
