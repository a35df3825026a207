import { randomUUID } from 'node:crypto';
import { ISLAND_PLACES } from '@convoy/sim';
import { signUp } from '../../../server/test/accounts';
import { fixesOf, uploadDrive } from '../../../server/test/drives';
import { taggedPhoto } from '../../../server/test/media';
import { planOf } from '../../../server/test/plans';
import { clubOf, NEW_CAR, newEvent, postAs, say } from '../../../server/test/social';

const { harbour, summit, eastTown } = ISLAND_PLACES;

async function uploadPhoto(serverUrl, { token }) {
  const body = new FormData();
  body.append('file', new Blob([await taggedPhoto()]));
  const headers = { authorization: `Bearer ${token}` };
  return (await (await fetch(`${serverUrl}/api/v1/media`, { method: 'POST', headers, body })).json()).id;
}

/** Two friends with something on every screen. `me` holds the phone, and `friend` leads their convoy. */
export async function createContent(serverUrl) {
  const [me, friend, pest] = await Promise.all(
    ['me', 'friend', 'pest'].map((name) => signUp(serverUrl, name)),
  );
  const club = await clubOf(me, [friend], true);
  await me.api.people.setFollow({ id: friend.id, isOn: true });
  await friend.api.people.setFollow({ id: me.id, isOn: true });
  await me.api.people.setBlock({ id: pest.id, isOn: true });
  const car = await me.api.garage.create({ ...NEW_CAR, mediaIds: [await uploadPhoto(serverUrl, me)] });
  const mediaIds = [await uploadPhoto(serverUrl, me)];
  const post = await postAs(me, { caption: 'Fresh tyres 🏁', carId: car.id, mediaIds });
  await friend.api.posts.comment({ id: post.id, commentId: randomUUID(), body: 'About time' });
  const event = await me.api.events.create(newEvent({ ...harbour, clubId: club.id }));
  await friend.api.events.setRsvp({ id: event.id, isOn: true });
  const thread = await friend.api.chat.openDirect({ id: me.id });
  await say(friend, thread.id, 'See you there');
  const drive = await uploadDrive(me, fixesOf(12_000, { from: harbour, everyS: 10 }));
  const plan = await planOf(friend, harbour, [summit], eastTown);
  const destination = { destName: eastTown.name, destLat: eastTown.lat, destLon: eastTown.lon };
  const convoy = await friend.api.convoys.create({ name: 'Sunday run', ...destination, plan });
  await me.api.convoys.join({ code: convoy.code, consent: true });
  const invitation = await friend.api.convoys.create({ name: 'Night run', ...destination });
  const watchLink = await pest.api.watch.create({ convoyId: null, destName: eastTown.name });
  return { me, friend, pest, club, car, post, event, thread, drive, plan, convoy, invitation, watchLink };
}
