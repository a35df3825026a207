import sharp from 'sharp';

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
