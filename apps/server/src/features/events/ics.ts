import { SECOND_MS } from '@convoy/core';
import type { EventRow } from '../../tables/events';

const MAX_LINE_BYTES = 74;

const toInstant = (date: Date): string => date.toISOString().replace(/[-:]|\.\d+/g, '');
const toText = (text: string): string =>
  text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n|[\r\n]/g, '\\n')
    .replace(/\p{Cc}/gu, ' ');

/** RFC 5545 limits a line's bytes; the rest continues after a space. */
function fold(line: string): string {
  let bytes = 0;
  return line.replace(/./gsu, (character) => {
    const size = Buffer.byteLength(character);
    if ((bytes += size) <= MAX_LINE_BYTES) return character;
    bytes = size;
    return `\r\n ${character}`;
  });
}

export function toIcs(event: EventRow): string {
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Car Convoy Social//EN',
    'BEGIN:VEVENT',
    `UID:${event.id}`,
    `DTSTAMP:${toInstant(event.updatedAt)}`,
    // Calendars replace their copy only with a higher number.
    `SEQUENCE:${Math.ceil((event.updatedAt.getTime() - event.createdAt.getTime()) / SECOND_MS)}`,
    `DTSTART:${toInstant(event.startsAt)}`,
    `DTEND:${toInstant(event.endsAt)}`,
    `SUMMARY:${toText(event.title)}`,
    `DESCRIPTION:${toText(event.description)}`,
    `LOCATION:${toText(event.placeName)}`,
    `GEO:${event.lat.toFixed(6)};${event.lon.toFixed(6)}`,
    `STATUS:${event.cancelledAt ? 'CANCELLED' : 'CONFIRMED'}`,
    'END:VEVENT',
    'END:VCALENDAR',
  ];
  return `${lines.map(fold).join('\r\n')}\r\n`;
}
