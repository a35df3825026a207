const characters = new Intl.Segmenter();

/** Cuts between whole characters once the text would take more than `maxBytes` inside JSON. */
export function shorten(text: string, maxBytes: number): string {
  let bytes = 0;
  for (const { segment, index } of characters.segment(text)) {
    bytes += Buffer.byteLength(JSON.stringify(segment)) - '""'.length;
    if (bytes > maxBytes) return `${text.slice(0, index)}…`;
  }
  return text;
}
