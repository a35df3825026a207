import { travel } from '@convoy/core';
import { render } from '@testing-library/react-native';
import { createElement } from 'react';
import { queryClient } from '@/data';
import { carPresenter, driver } from '@/driver';
import { CarMap } from '@/features/car/CarMap';
import '@/language';
import { connectCarTemplates } from '@/platform/car/templates';
import { onBackgroundLaunch } from '@/platform/location';
import { FakeCar } from './fakes/car';
import { deliverFixes, device } from './fakes/location';
import { mapContents } from './fakes/map';
import { eventually, fixAt, HARBOUR, newUser, TO_GASKET_BAY } from './support/people';

onBackgroundLaunch(() => driver.start());
afterAll(() => driver.dispose());
// A finite lifetime would leave a timer running after the test.
queryClient.setDefaultOptions({ queries: { gcTime: Infinity } });
// The phone stays in a pocket throughout.
device.setOnScreen(false);
device.isAlwaysAllowed = true;

async function plugIn(user) {
  await driver.start();
  if (user) await driver.session.begin(user.token);
  const car = new FakeCar();
  connectCarTemplates(car.library, carPresenter, CarMap);
  car.listeners.get('didConnect')();
  await eventually(() => expect(car.map).toBeDefined());
  const press = (title) => car.map.headerActions.android.find((action) => action.title === title).onPress();
  const pick = async (text) =>
    (await eventually(() => car.rows.find(({ title }) => title.text === text).onPress))();
  const search = async (text, name) => {
    press('Search');
    for (let length = 1; length <= text.length; length++)
      car.search.onSearchTextChanged(text.slice(0, length));
    await pick(name);
  };
  const fix = async () => {
    await eventually(() => expect(device.registered).not.toBeNull());
    await deliverFixes(fixAt(HARBOUR));
  };
  return { car, press, pick, search, fix };
}

test('signed out, it says what to do', async () => {
  const { car } = await plugIn(null);
  await eventually(() => expect(car.alerts).toEqual(['When you have parked, sign in on your phone.']));
  car.listeners.get('didDisconnect')();
});

test('with no screen opened, a place picked in the car starts guidance, and the car can stop it', async () => {
  const { car, press, pick, search, fix } = await plugIn(await newUser());
  await eventually(() => expect(device.isTaskFed).toBe(true));
  await deliverFixes(fixAt(HARBOUR));
  expect(driver.guidance.state.getState().position).toMatchObject(HARBOUR);
  expect(driver.recorder.state.getState().recording).toBeNull();
  await search('gasket b', 'Gasket Bay');
  await eventually(async () => (await fix(), expect(car.maneuvers).toHaveLength(2)));
  expect(car.maneuvers[0]).toMatchObject({
    maneuverType: car.library.ManeuverType.Roundabout,
    exitNumber: 1,
    travelEstimates: { distanceRemaining: { unit: 'meters' } },
  });
  expect(car.estimates.distanceRemaining).toEqual({ unit: 'kilometers', value: expect.closeTo(12, -1) });
  car.map.onStopNavigation();
  expect(car.alerts).toEqual(['This drive is still being recorded.']);
  press('Drive');
  await pick('End this drive');
  await eventually(() => expect(car.rows[0].title.text).toBe('Keep driving'));
  expect(driver.drive.state.getState().phase).toBe('solo');
  await pick('Stop drive');
  await eventually(() =>
    expect([car.trip, driver.recorder.state.getState().recording]).toEqual([null, null]),
  );
  expect(car.alerts).toHaveLength(1);
  car.listeners.get('didDisconnect')();
  await eventually(() => expect(device.registered).toBeNull());
});

test('it finds the convoy under way, shows who is near, trades alerts, and lets the leader change the destination', async () => {
  const [leader, member] = [await newUser(), await newUser()];
  const { id, code } = await leader.api.convoys.create(TO_GASKET_BAY);
  await member.api.convoys.join({ code, consent: true });
  await leader.api.convoys.start({ id });
  const { car, press, pick, fix } = await plugIn(leader);
  await fix();
  const behind = travel(HARBOUR, 270, 500);
  await eventually(async () => {
    await member.api.convoys.sendPosition({ id, ...fixAt(behind), remainingM: 13_000, etaS: 3000 });
    await fix();
    expect(car.estimates.tripText.text).toMatch(new RegExp(`^1 of 2 · @${member.handle} .* behind`));
  });

  // The car's map is a React root of its own, with none of the phone's providers above it.
  const map = render(createElement(car.map.component, { window: { width: 800 } }));
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await eventually(() =>
    expect(mapContents.sources.cars).toMatchObject([
      { properties: { label: expect.stringContaining(member.handle) } },
    ]),
  );
  map.unmount();

  await member.api.convoys.sendAlert({ id, alertId: driver.ports.randomUuid(), kind: 'fuel' });
  await eventually(() => expect(car.alerts).toEqual([`Fuel stop · @${member.handle}`]));
  press('Alert');
  await pick('Pull over');
  await eventually(async () =>
    expect((await member.api.chat.messages({ id })).items[0].body).toBe('Pull over'),
  );

  press('Search');
  await pick('Fuel');
  const station = await eventually(
    () => car.rows.find((row) => /ahead/.test(row.detailedText?.text)).title.text,
  );
  await pick(station);
  await eventually(() => expect(driver.guidance.state.getState().nextStop).toMatchObject({ name: station }));
  expect((await member.api.convoys.get({ id })).destName).toBe('Gasket Bay');

  car.map.onStopNavigation();
  await fix();
  expect([car.trip, driver.announcer.state.getState().areTurnsMuted]).toEqual([null, true]);
  expect(driver.drive.state.getState().status).toBe('sharing');
  press('Drive');
  await pick('Resume guidance');
  await eventually(() => expect(car.trip).not.toBeNull());

  car.ask(undefined, 'north tappet');
  await pick('North Tappet');
  await eventually(() => expect(car.rows[0].title.text).toBe('Regroup there'));
  expect((await member.api.convoys.get({ id })).destName).toBe('Gasket Bay');
  await pick('Replace everyone’s route');
  await eventually(() => expect(car.trip.routeChoice.steps[1].name).toBe('North Tappet'));
  expect((await member.api.convoys.get({ id })).destName).toBe('North Tappet');
  car.listeners.get('didDisconnect')();
  await driver.session.signOut();
});

test('its buttons follow the account’s language', async () => {
  const { car, fix } = await plugIn(await newUser());
  await driver.session.updateUser({ language: 'es' });
  await eventually(async () => {
    await fix();
    expect(car.map.headerActions.android.map(({ title }) => title)).toEqual(['Buscar', 'Conducir', 'Alerta']);
  });
  car.listeners.get('didDisconnect')();
});
