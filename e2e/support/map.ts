import { expect } from './fixtures';

/** What the visible map has actually drawn in a layer, with each feature's place on Earth and on the screen. */
export function drawn(page, ...layers) {
  return page
    .getByTestId('map')
    .filter({ visible: true })
    .last()
    .evaluate(
      ({ map }, names) =>
        map?.getLayer(names[0])
          ? map
              .queryRenderedFeatures({ layers: names })
              .map(({ properties, geometry: { type, coordinates } }) => ({
                ...properties,
                ...(type === 'Point' && {
                  lon: coordinates[0],
                  lat: coordinates[1],
                  ...map.project(coordinates),
                }),
              }))
          : [],
      layers,
    );
}

export async function markerOf(viewer, member) {
  return (await drawn(viewer.page, 'car-bodies')).find(({ label }) => label.startsWith(`@${member.handle}`));
}

export async function tapPin(page, isWanted) {
  await expect.poll(async () => (await drawn(page, 'pin-discs')).some(isWanted)).toBe(true);
  const { x, y } = (await drawn(page, 'pin-discs')).find(isWanted);
  await page.getByTestId('map').filter({ visible: true }).last().click({ position: { x, y } });
}
