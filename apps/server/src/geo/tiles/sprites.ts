import sharp from 'sharp';
import type { MapTheme } from './map-style';

const SIZE = 40;
const INKS = {
  dark: {
    casing: '#0B0E11',
    car: '#F2EFE8',
    own: '#FF8A3D',
    route: '#4FD8EB',
    warning: '#FFD84D',
    faint: '#8F99A3',
  },
  light: {
    casing: '#FFFFFF',
    car: '#12161A',
    own: '#C24A00',
    route: '#006675',
    warning: '#8A6A00',
    faint: '#59626B',
  },
};

const ARROW = 'M20 4 33 34 20 27 7 34Z';
/** A car from above, nose up. */
const CAR = {
  body: 'M20 3C26 3 28.5 6 28.5 11V32Q28.5 37 24 37H16Q11.5 37 11.5 32V11C11.5 6 14 3 20 3Z',
  windows: 'M13.4 14Q20 10.5 26.6 14L25.2 18.5H14.8ZM15 30H25L26 33Q20 35 14 33Z',
  roofArrow: 'M20 20.5 23.5 28 20 26.2 16.5 28Z',
};

/** A marker's state is told by its shape as well as its colour. */
function shapesOf(theme: MapTheme): Record<string, string> {
  const ink = INKS[theme];
  const solid = (path: string, color: string): string =>
    `<path d="${path}" fill="${color}" stroke="${ink.casing}" stroke-width="5" stroke-linejoin="round" paint-order="stroke"/>`;
  const ring = (color: string, width: number): string =>
    `<circle cx="20" cy="20" r="11" fill="none" stroke="${color}" stroke-width="${width}"/>`;
  const car = (color: string, marks = ''): string =>
    `${solid(CAR.body, color)}<path d="${CAR.windows}${marks}" fill="${ink.casing}"/>`;
  return {
    own: solid(ARROW, ink.own),
    driving: car(ink.car, CAR.roofArrow),
    car: car(ink.car),
    'car-lagging': car(ink.warning),
    'car-lost': car(ink.faint),
    stopped: solid('M10 10H30V30H10Z', ink.car),
    lagging: solid('M20 6 35 32H5Z', ink.warning),
    arrived: solid('M20 6 34 20 20 34 6 20Z', ink.route),
    'signal-lost': ring(ink.casing, 9) + ring(ink.faint, 4),
    hazard: `${solid('M20 4 36 20 20 36 4 20Z', ink.warning)}<path d="M20 12V22M20 27v1" stroke="${ink.casing}" stroke-width="4" stroke-linecap="round"/>`,
  };
}

export function spriteIndex(theme: MapTheme, pixelRatio: number): object {
  const side = SIZE * pixelRatio;
  return Object.fromEntries(
    Object.keys(shapesOf(theme)).map((name, index) => [
      name,
      { x: index * side, y: 0, width: side, height: side, pixelRatio },
    ]),
  );
}

export function spriteImage(theme: MapTheme, pixelRatio: number): Promise<Buffer> {
  const shapes = Object.values(shapesOf(theme)).map(
    (shape, index) => `<g transform="scale(${pixelRatio}) translate(${index * SIZE})">${shape}</g>`,
  );
  const size = `width="${shapes.length * SIZE * pixelRatio}" height="${SIZE * pixelRatio}"`;
  return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${shapes.join('')}</svg>`))
    .png()
    .toBuffer();
}
