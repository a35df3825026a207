import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { MOBILE_DIR } from './expo';

// Redraws the app's icons: `npx tsx scripts/draw-icons.ts`. The mark keeps to Android's safe circle.

const car = (y: number, fill: string): string =>
  `<path transform="translate(512 ${y})" d="M0-112 150 64 0 4-150 64Z" fill="${fill}" stroke="${fill}" stroke-width="20" stroke-linejoin="round"/>`;
const MARK = car(366, '#FF8A3D') + car(526, '#F2EFE8') + car(686, '#4FD8EB');
const GROUND = '<rect width="1024" height="1024" fill="#0B0E11"/>';

const ICONS: [path: string, size: number, content: string][] = [
  ['assets/icon.png', 1024, GROUND + MARK],
  ['assets/mark.png', 1024, MARK],
  ['public/icon-512.png', 512, GROUND + MARK],
  ['public/icon-192.png', 192, GROUND + MARK],
];

for (const [path, size, content] of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${content}</svg>`;
  await sharp(Buffer.from(svg)).resize(size).png({ palette: true }).toFile(`apps/mobile/${path}`);
}

// A car's own screen takes its turn symbols as images.
const arrow = (angleDeg: number): string =>
  `<path d="M48 90V48"/><g transform="rotate(${angleDeg} 48 48)"><path d="M48 48V14M32 28 48 12 64 28"/></g>`;
const TURNS = {
  straight: arrow(0),
  ...Object.fromEntries(
    Object.entries({ 'slight-': 45, '': 90, 'sharp-': 125 }).flatMap(([how, angleDeg]) => [
      [`${how}right`, arrow(angleDeg)],
      [`${how}left`, arrow(-angleDeg)],
    ]),
  ),
  uturn: '<path d="M68 90V34a20 20 0 0 0-40 0V70M12 56 28 72 44 56"/>',
  roundabout: '<circle cx="48" cy="54" r="17"/><path d="M48 90V71M48 37V10M35 21 48 8 61 21"/>',
  arrive: '<path d="M26 90V10H76L64 29 76 48H26"/>',
};
await mkdir(join(MOBILE_DIR, 'assets/turns'), { recursive: true });
for (const [name, shape] of Object.entries(TURNS)) {
  const style =
    'fill="none" stroke="#F2EFE8" stroke-width="10" stroke-linecap="round" stroke-linejoin="round"';
  await sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="96" height="96" ${style}>${shape}</svg>`),
  ).toFile(join(MOBILE_DIR, `assets/turns/${name}.png`));
}
