/** Dashcams and camcorders write their GPS track between the frames, as "unregistered user data" SEI messages. */
const USER_DATA = 5;
const FILLER = 3;
const END_OF_UNIT = 0x80;

interface Syntax {
  headerBytes: number;
  /** Where the decoder's settings say how many bytes give a unit's length. */
  lengthSizeAt: number;
  isSei(firstByte: number): boolean;
}

const SYNTAX: Record<'avc' | 'hevc', Syntax> = {
  avc: { headerBytes: 1, lengthSizeAt: 4, isSei: (byte) => (byte & 0x1f) === 6 },
  hevc: { headerBytes: 2, lengthSizeAt: 21, isSei: (byte) => [39, 40].includes((byte >> 1) & 0x3f) },
};

function holdsUserData(escaped: Buffer): boolean {
  const messages = Buffer.from(escaped.toString('latin1').replaceAll('\0\0\x03', '\0\0'), 'latin1');
  let offset = 0;
  const readNumber = (): number => {
    let total = 0;
    for (; messages[offset] === 0xff; offset++) total += 0xff;
    return total + (messages[offset++] ?? 0);
  };
  while (offset < messages.length - 1) {
    if (readNumber() === USER_DATA) return true;
    const payloadBytes = readNumber();
    offset += payloadBytes;
  }
  return false;
}

/** Valid padding of the same length, so that nothing else in the file has to move. */
function overwriteWithFiller(messages: Buffer): void {
  messages.fill(0xff);
  messages[messages.length - 1] = END_OF_UNIT;
  // A size and its payload can never total a multiple of 256 bytes, so an empty message then goes first.
  const start = (messages.length - 2) % 256 === 0 ? 2 : 0;
  messages.set([FILLER, 0].slice(0, start));
  const spareBytes = messages.length - start - 3;
  messages[start] = FILLER;
  messages[start + 1 + Math.floor(spareBytes / 256)] = spareBytes % 256;
}

/** Blanks a camera's own data in one MP4 frame, in place. The picture and its colour information stay. */
export function blankCameraData(frame: Buffer, codec: 'avc' | 'hevc', decoderSettings: Uint8Array): void {
  const { headerBytes, lengthSizeAt, isSei } = SYNTAX[codec];
  const lengthBytes = ((decoderSettings[lengthSizeAt] ?? 3) & 3) + 1;
  for (let offset = lengthBytes; offset < frame.length; offset += lengthBytes) {
    const unit = frame.subarray(offset, offset + frame.readUIntBE(offset - lengthBytes, lengthBytes));
    const messages = unit.subarray(headerBytes);
    if (isSei(unit[0] ?? 0) && holdsUserData(messages)) overwriteWithFiller(messages);
    offset += unit.length;
  }
}
