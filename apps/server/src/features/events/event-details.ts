import type { EventDetails } from '@convoy/contract';
import type { EventRow } from '../../tables/events';

/** All that can be edited in an event, as its editor would send it. */
export function detailsOf(event: EventRow): Required<EventDetails> {
  const { title, type, lat, lon, placeName, description, visibility, clubId, plan } = event;
  const [startsAt, endsAt] = [event.startsAt.toISOString(), event.endsAt.toISOString()];
  return { title, type, lat, lon, placeName, description, visibility, clubId, plan, startsAt, endsAt };
}
