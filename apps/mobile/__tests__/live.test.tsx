import { travel } from '@convoy/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { driver } from '@/driver';
import { ConvoyScreen } from '@/features/convoy/ConvoyScreen';
import { findLocation } from '@/features/phone-check/location-findings';
import { deliverFixes, device } from './fakes/location';
import { mapContents } from './fakes/map';
import { showScreen } from './support/app';
import { fixAt, HARBOUR, newUser, TO_GASKET_BAY } from './support/people';

let mockConvoyId;
jest.mock('expo-router', () => ({
  router: {},
  useIsFocused: () => true,
  useLocalSearchParams: () => ({ id: mockConvoyId }),
}));

test('Convoy Live draws the route and the other car on the native map, speaks alerts, and explains foreground sharing', async () => {
  const [leader, member] = [await newUser(), await newUser()];
  const { id, code } = await leader.api.convoys.create(TO_GASKET_BAY);
  await member.api.convoys.join({ code, consent: true });
  await leader.api.convoys.start({ id: (mockConvoyId = id) });
  await driver.start();
  await driver.session.begin(member.token);
  await showScreen(<ConvoyScreen />);
  // From here the screen follows a real server and real timers, which no `act` can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  expect(await screen.findByText('Sharing works only while the app is open.')).toBeTruthy();

  // On iOS a scroll or a bounce around Talk would end the press.
  for (let view = screen.getByLabelText('Talk'); view; view = view.parent)
    expect(view.type).not.toBe('RCTScrollView');

  await waitFor(() => expect(device.watcher).not.toBeNull());
  await act(() => deliverFixes(fixAt(HARBOUR)));
  await leader.api.convoys.sendPosition({
    id,
    ...fixAt(travel(HARBOUR, 90, 100)),
    remainingM: 11_000,
    etaS: 600,
  });
  await waitFor(() =>
    expect(mapContents.sources.cars).toMatchObject([
      { properties: { label: `@${leader.handle}`, icon: 'driving' } },
    ]),
  );
  await waitFor(() => expect(mapContents.sources.route[0].geometry.coordinates.length).toBeGreaterThan(20));
  expect(mapContents.camera.center[1]).toBeCloseTo(HARBOUR.lat, 3);

  await leader.api.convoys.sendAlert({ id, alertId: driver.ports.randomUuid(), kind: 'regroup' });
  await waitFor(() =>
    expect(Speech.speak).toHaveBeenCalledWith(`Regroup, from ${leader.handle}`, expect.anything()),
  );
  fireEvent.press(screen.getByLabelText('Leave'));
  fireEvent.press(await screen.findByLabelText('Leave convoy'));
  expect(await screen.findByText(/You have left/)).toBeTruthy();
  expect(device.watcher).toBeNull();
  screen.unmount();
});

test('the phone check does not tick precise location in a browser, which does not say', () => {
  expect(findLocation('foreground', false).result).toBe('passed');
  const system = jest.replaceProperty(Platform, 'OS', 'web');
  const { result } = findLocation('foreground', false);
  system.restore();
  expect(result).toBe('noted');
});
