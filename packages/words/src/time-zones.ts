import { t } from './reader';

/** As "Denver time". The zones of the open sea are named with their sign reversed: `Etc/GMT+2` is behind UTC. */
export function nameTimeZone(timeZone: string): string {
  const atSea = /^Etc\/(?:GMT|UTC)(?:([+-])(\d+))?$/.exec(timeZone);
  if (!atSea) return t('{city} time', { city: timeZone.replace(/.*\//, '').replace(/_/g, ' ') });
  const [, sign, hours] = atSea;
  return hours ? `UTC${sign === '+' ? '−' : '+'}${hours}` : 'UTC';
}
