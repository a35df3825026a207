import { readdirSync } from 'node:fs';

/** Every route in the app's folder, such as `/clubs/[id]/admin`. */
export const ROUTES = readdirSync('apps/mobile/app', { recursive: true })
  .filter((path) => /(^|\/)[^_+/.][^/.]*\.tsx$/.test(path))
  .map((path) => `/${path}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/')
  .sort();

/** Fills each parameter by the segment before it, so that a new screen of a known thing needs nothing here. */
export function addressOf(route, content) {
  const { car, club, convoy, friend, drive, event, invitation, post, thread, watchLink } = content;
  const parameters = {
    cars: car.id,
    clubs: club.id,
    convoys: convoy.id,
    drivers: friend.id,
    drives: drive.id,
    events: event.id,
    garage: car.id,
    join: invitation.code,
    posts: post.id,
    threads: thread.id,
    watch: watchLink.token,
  };
  const queries = {
    '/photos': `?urls=${encodeURIComponent(post.media[0].url)}`,
    '/report': `?kind=user&targetId=${friend.id}`,
  };
  const path = route.replace(/([\w-]*)\/\[.*?\]/g, (_, segment) => {
    if (!parameters[segment]) throw new Error(`Give routes.ts something real for ${route} to show`);
    return `${segment}/${parameters[segment]}`;
  });
  return path + (queries[route] ?? '');
}

/** Words that show that a route has drawn its content. */
export function wordsOn(route, { me, friend, pest, club, event, post, convoy, invitation }) {
  return {
    '/': post.caption,
    '/cars/[id]': 'MX-5',
    '/clubs': club.name,
    '/clubs/[id]': club.name,
    '/clubs/[id]/admin': friend.handle,
    '/clubs/[id]/edit': club.name,
    '/convoys/[id]': friend.handle,
    '/convoys/[id]/sheet': 'Print or send',
    '/drive': convoy.name,
    '/drivers/[id]': friend.handle,
    '/drivers/[id]/follows': me.handle,
    '/drives': 'XP',
    '/drives/[id]': 'XP',
    '/events/[id]': event.title,
    '/events/[id]/edit': event.title,
    '/garage': 'MX-5',
    '/garage/[id]': 'MX-5',
    '/join/[code]': invitation.name,
    '/me': me.handle,
    '/notifications': friend.handle,
    '/photos': 'Photo 1 of 1',
    '/posts/[id]': 'About time',
    '/settings': me.email,
    '/settings/blocked': pest.handle,
    '/settings/profile': me.handle,
    '/threads': 'See you there',
    '/threads/[id]': 'See you there',
    '/watch/[token]': pest.handle,
  }[route];
}
