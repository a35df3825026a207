import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { CODEC_IMA_ADPCM, convoyChannel, VOICE_FRAME_BYTES, VOICE_PATH } from '@convoy/contract';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { join, NEW_CONVOY } from '../../../test/convoys';
import { upload } from '../../../test/media';
import { clubOf, NEW_CAR, newEvent, postAs, say, signUpAll } from '../../../test/social';
import { useTestServer } from '../../../test/test-server';
import { TestSocket } from '../../../test/test-socket';
import { crawl } from './crawl';

// Each test ends a relationship in one way. The host then plants marked things, and the former party looks everywhere.

const server = useTestServer();

/** Numbered, since what one test leaves in public is there for the next to find. */
let sceneCount = 0;
const mark = (thing) => `[marked ${sceneCount} ${thing}]`;
const MARKED_LAT = 12.25;

const PERSONAL = ['public post', 'car', 'direct message'];
const CLUB_PAGES = ['club post', 'club photo', 'club comment', 'moved event', 'new event'];
const ON_THE_ROAD = ['destination', 'convoy chat', 'convoy photo', 'called stop', 'position', 'voice'];
const INSIDE_THE_CLUB = ['club chat', 'next drive'];
/** Whoever holds a code can see where it leads. */
const BY_CODE = ['destination by code', 'next drive by code'];

const manage = (action) => (scene) =>
  scene.host.api.clubs.manage({ id: scene.clubId, userId: scene.former.id, action });

/** `keeps` is exactly what the former party can still find. */
const ENDINGS = {
  'nothing has ended': {
    end: () => {},
    keeps: [PERSONAL, CLUB_PAGES, INSIDE_THE_CLUB, ON_THE_ROAD, BY_CODE],
  },
  'leaving a convoy': {
    end: ({ former, convoy }) => former.api.convoys.leave({ id: convoy.id }),
    keeps: [PERSONAL, CLUB_PAGES, INSIDE_THE_CLUB, 'next drive by code'],
  },
  'removal from a convoy': {
    end: ({ host, former, convoy }) => host.api.convoys.remove({ id: convoy.id, userId: former.id }),
    keeps: [PERSONAL, CLUB_PAGES, INSIDE_THE_CLUB, 'next drive by code'],
  },
  'leaving a private club': {
    end: ({ former, clubId }) => former.api.clubs.leave({ id: clubId }),
    keeps: [PERSONAL],
  },
  'removal from a private club': { end: manage('remove'), keeps: [PERSONAL] },
  'a ban from a private club': { end: manage('ban'), keeps: [PERSONAL] },
  'leaving a private club just ahead of a ban': {
    end: (scene) => scene.former.api.clubs.leave({ id: scene.clubId }).then(() => manage('ban')(scene)),
    keeps: [PERSONAL],
  },
  'a ban from a public club': { isPublic: true, end: manage('ban'), keeps: [PERSONAL, CLUB_PAGES] },
  'leaving a club that then goes private': {
    isPublic: true,
    async end({ host, former, clubId, convoy }) {
      await former.api.convoys.leave({ id: convoy.id });
      await former.api.clubs.leave({ id: clubId });
      await host.api.clubs.update({ id: clubId, name: 'Alpine Drivers', isPrivate: true });
    },
    keeps: [PERSONAL],
  },
  'the deletion of a club, whose convoys drive on': {
    end: ({ host, clubId }) => host.api.clubs.delete({ id: clubId }),
    keeps: [PERSONAL, ON_THE_ROAD, 'next drive', BY_CODE],
  },
  // They still share a convoy, and need its course.
  'being blocked': {
    end: ({ host, former }) => host.api.people.setBlock({ id: former.id, isOn: true }),
    keeps: ['destination', 'destination by code', 'called stop'],
  },
  blocking: {
    end: ({ host, former }) => former.api.people.setBlock({ id: host.id, isOn: true }),
    keeps: ['destination', 'destination by code', 'called stop'],
  },
  suspension: { end: ({ former }) => server.services.moderation.setSuspended(former.id, true), keeps: [] },
  'signing out': { end: ({ former }) => former.api.auth.signOut(), keeps: [] },
  'deleting the account': { end: ({ former }) => former.api.account.delete(), keeps: [] },
};

async function socketsOf(user, id) {
  const live = await TestSocket.inConvoy(server.url, user.token, id);
  const voice = new WebSocket(server.url.replace('http', 'ws') + VOICE_PATH);
  onTestFinished(() => [live.raw, voice].forEach((socket) => socket.close()));
  await once(voice, 'open');
  voice.send((await user.api.voice.token({ id })).token);
  await once(voice, 'message');
  const speech = [];
  voice.on('message', (frame, isBinary) => isBinary && speech.push(frame));
  return { live, voice, speech, voiceClosed: once(voice, 'close') };
}

/** `former` is the host's follower and clubmate, is going to their event, is in one convoy and is invited to the next. */
async function closeFriends(isPublic) {
  sceneCount++;
  const people = await signUpAll(server, 'host', 'friend', 'former');
  const { host, friend, former } = people;
  const { id: clubId } = await clubOf(host, [friend, former], !isPublic);
  const details = { ...NEW_CONVOY, clubId, visibility: 'members_club' };
  const [convoy, nextDrive] = [
    await host.api.convoys.create(details),
    await host.api.convoys.create(details),
  ];
  for (const user of [friend, former]) await join(user, convoy.code);
  await host.api.convoys.start({ id: convoy.id });
  await host.api.convoys.invite({ id: nextDrive.id, userIds: [former.id] });
  await former.api.people.setFollow({ id: host.id, isOn: true });
  const { id: eventId } = await host.api.events.create(newEvent({ clubId }));
  await former.api.events.setRsvp({ id: eventId, isOn: true });
  const { id: postId } = await postAs(friend, { clubId });
  await former.api.posts.comment({ id: postId, commentId: randomUUID(), body: 'Nice' });
  const { id: directId } = await former.api.chat.openDirect({ id: host.id });
  for (const threadId of [directId, clubId, convoy.id]) await say(former, threadId, 'Hello');
  for (const user of Object.values(people)) user.sockets = await socketsOf(user, convoy.id);
  return { ...people, clubId, convoy, nextDrive, eventId, postId, directId };
}

/** Some endings leave nowhere to plant a thing, such as a club that is gone. */
const unlessRefused = (call) =>
  call.catch((error) => ([403, 404].includes(error.status) ? null : Promise.reject(error)));

async function plant({ host, friend, clubId, convoy, nextDrive, eventId, postId, directId }) {
  const { api } = host;
  const placeOf = (thing) => ({ name: mark(thing), lat: 46.5, lon: 8.5 });
  const photos = { 'club photo': await upload(server, host), 'convoy photo': await upload(server, host) };
  const posts = [
    await postAs(host, { caption: mark('public post') }),
    await unlessRefused(
      postAs(host, { clubId, caption: mark('club post'), mediaIds: [photos['club photo'].id] }),
    ),
  ];
  if (!posts[1]) delete photos['club photo'];
  const car = await api.garage.create({ ...NEW_CAR, nickname: mark('car') });
  const event = await unlessRefused(api.events.create(newEvent({ clubId, title: mark('new event') })));
  await unlessRefused(
    api.events.update({ id: eventId, ...newEvent({ clubId, title: mark('moved event') }) }),
  );
  await unlessRefused(api.posts.comment({ id: postId, commentId: randomUUID(), body: mark('club comment') }));
  await unlessRefused(say(host, directId, mark('direct message')));
  await unlessRefused(say(host, clubId, mark('club chat')));
  await api.chat.send({
    id: convoy.id,
    messageId: randomUUID(),
    body: mark('convoy chat'),
    mediaId: photos['convoy photo'].id,
  });
  await api.convoys.changeCourse({ id: convoy.id, destination: placeOf('destination'), plan: null });
  await api.convoys.changeCourse({ id: nextDrive.id, destination: placeOf('next drive'), plan: null });
  host.sockets.live.report(convoy.id, { lat: MARKED_LAT });
  await expect.poll(() => friend.sockets.live.latitudes).toContain(MARKED_LAT);
  const stop = placeOf('called stop');
  await api.convoys.sendAlert({ id: convoy.id, alertId: randomUUID(), kind: 'regroup', stop });
  host.sockets.voice.send(Buffer.alloc(VOICE_FRAME_BYTES).fill(CODEC_IMA_ADPCM, 0, 1));
  await expect.poll(() => friend.sockets.speech).not.toEqual([]);

  const idsOf = (...things) => things.flatMap((thing) => thing?.id ?? []);
  const ids = {
    ...{ drives: [], 'saved-routes': [], media: [] },
    users: idsOf(host, friend),
    cars: [car.id],
    clubs: [clubId],
    convoys: idsOf(convoy, nextDrive),
    events: [eventId, ...idsOf(event)],
    posts: [postId, ...idsOf(...posts)],
    threads: [directId, clubId, convoy.id],
  };
  return { ids, photos };
}

/** Each marked thing that the former party can find, with one place where it is. */
async function search({ former, convoy, nextDrive }, { ids, photos }) {
  const { token, sockets } = former;
  const found = {};
  const read = (place, text, suffix = '') => {
    for (const [whole, thing] of text.matchAll(/\[marked \d+ ([a-z ]+)\]/g))
      if (whole === mark(thing)) found[thing + suffix] = place;
    if (text.includes(`"lat":${MARKED_LAT}`)) found.position = place;
  };
  for (const [call, answer] of await crawl(server, token, ids)) read(call, answer);
  for (const { code } of [convoy, nextDrive]) {
    const preview = await server.request('POST', '/convoys/preview', { token, body: { code } });
    read('its old code', await preview.text(), ' by code');
  }
  for (const [thing, { url }] of Object.entries(photos)) {
    const response = await fetch(server.url + url, {
      method: 'HEAD',
      headers: { authorization: `Bearer ${token}` },
    });
    if (response.ok) found[thing] = 'its address';
  }
  for (const id of ids.convoys) await sockets.live.subscribe(convoyChannel(id));
  read('the live socket', JSON.stringify([sockets.live.frames, sockets.live.positionFrames]));
  sockets.voice.close();
  await sockets.voiceClosed;
  if (sockets.speech.length > 0) found.voice = 'the voice socket';
  return found;
}

test.each(Object.entries(ENDINGS))('what can be found after %s', async (_name, { isPublic, end, keeps }) => {
  const scene = await closeFriends(isPublic);
  await end(scene);
  expect(await search(scene, await plant(scene))).toEqual(
    Object.fromEntries(keeps.flat().map((thing) => [thing, expect.any(String)])),
  );
});
