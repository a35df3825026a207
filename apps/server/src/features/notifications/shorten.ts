const characters = new Intl.Segmenter();

const bytesInJson = (text: string): number => Buffer.byteLength(JSON.stringify(text)) - '""'.length;

/** Cuts between whole characters once the text would take more than `maxBytes` inside JSON. */
export function shorten(text: string, maxBytes: number): string {
  if (bytesInJson(text) <= maxBytes) return text;
  let bytes = 0;
  for (const { segment, index } of characters.segment(text)) {
    bytes += bytesInJson(segment);
    if (bytes > maxBytes) return `${text.slice(0, index)}…`;
  }
  return text;
}
