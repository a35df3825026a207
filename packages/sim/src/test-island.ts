import type { NamedPoint } from '@convoy/contract';
import { type LatLon, RADIANS_PER_DEGREE, travel } from '@convoy/core';

/** Open sea in the North Atlantic. Places on the island are given in metres east and north of here. */
const ORIGIN: LatLon = { lat: 44, lon: -25 };

type Spot = [eastM: number, northM: number];
type Tags = Record<string, string>;

export function islandPoint(eastM: number, northM: number): LatLon {
  return travel(travel(ORIGIN, 0, northM), 90, eastM);
}

const named = (name: string, spot: Spot): NamedPoint => ({ name, ...islandPoint(...spot) });

/** The coast road, as a wavy ellipse; 0° is east and angles run anticlockwise. */
function coast(angleDeg: number, scale = 1): Spot {
  const angle = angleDeg * RADIANS_PER_DEGREE;
  const wave = scale * (1 + 0.05 * Math.sin(6 * angle) + 0.015 * Math.sin(14 * angle));
  return [Math.round(6000 * wave * Math.cos(angle)), Math.round(4000 * wave * Math.sin(angle))];
}

function range(from: number, to: number, step: number): number[] {
  return Array.from({ length: Math.round((to - from) / step) + 1 }, (_, index) => from + index * step);
}

function circle([east, north]: Spot, radiusM: number): Spot[] {
  return range(0, 360, 15).map((angleDeg) => [
    Math.round(east + radiusM * Math.cos(angleDeg * RADIANS_PER_DEGREE)),
    Math.round(north + radiusM * Math.sin(angleDeg * RADIANS_PER_DEGREE)),
  ]);
}

/** Six legs 30 m apart, climbing north from (0, 0) to (0, 180). */
function hairpins(): Spot[] {
  return range(0, 5, 1).flatMap((leg): Spot[] => {
    const [side, north] = [leg % 2 === 0 ? 1 : -1, leg * 30];
    return [
      [side * 200, north],
      [side * 211, north + 4],
      [side * 215, north + 15],
      [side * 211, north + 26],
      [side * 200, north + 30],
    ];
  });
}

export const ISLAND_PLACES = {
  harbour: named('Port Pinion', [-5000, 0]),
  summit: named('Camshaft Pass', [0, 900]),
  eastTown: named('Gasket Bay', coast(0)),
  northTown: named('North Tappet', coast(90)),
  southTown: named('Sump Sands', coast(270)),
  lighthouse: named('Dipstick Point', [4700, 3600]),
};

class OsmWriter {
  private readonly nodeIds = new Map<string, number>();
  private readonly nodes: string[] = [];
  private readonly ways: string[] = [];

  /** Ways that pass through one spot share its node, and so meet there. */
  way(spots: Spot[], tags: Tags): number {
    const refs = spots.map((spot) => {
      const id = this.nodeIds.get(spot.join()) ?? this.node(spot, {});
      this.nodeIds.set(spot.join(), id);
      return `<nd ref="${id}"/>`;
    });
    return this.ways.push(
      `<way id="${this.ways.length + 1}" version="1">${refs.join('')}${tagsXml(tags)}</way>`,
    );
  }

  node(spot: Spot, tags: Tags): number {
    const { lat, lon } = islandPoint(...spot);
    const place = `lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}"`;
    return this.nodes.push(
      `<node id="${this.nodes.length + 1}" version="1" ${place}>${tagsXml(tags)}</node>`,
    );
  }

  toXml(): string {
    const head = '<?xml version="1.0" encoding="UTF-8"?>\n<osm version="0.6" generator="Test Island">';
    return [head, ...this.nodes, ...this.ways, '</osm>'].join('\n');
  }
}

function tagsXml(tags: Tags): string {
  return Object.entries(tags)
    .map(([key, value]) => `<tag k="${key}" v="${value}"/>`)
    .join('');
}

function addRoads(osm: OsmWriter): void {
  const road = (highway: string, name: string, spots: Spot[], more: Tags = {}): number =>
    osm.way(spots, { highway, ...(name && { name }), ...more });
  const oneWay = { oneway: 'yes' };

  for (const from of [0, 90, 180, 270])
    road(
      'secondary',
      'Coast Road',
      range(from, from + 90, 1).map((angle) => coast(angle % 360)),
      { maxspeed: '70' },
    );
  road('unclassified', 'Lighthouse Lane', [coast(45), [4400, 3100], [4700, 3600]]);

  // Port Pinion: a grid whose streets are one-way by turns, either side of the High Street.
  const avenues = range(-5400, -4600, 200);
  const streets = range(-400, 400, 200);
  road('primary', 'High Street', [coast(180), ...avenues.map((east): Spot => [east, 0]), [-4030, 0]], {
    maxspeed: '50',
  });
  avenues.forEach((east, index) =>
    road(
      'residential',
      `${['First', 'Second', 'Third', 'Fourth', 'Fifth'][index]} Avenue`,
      streets.map((north) => [east, north]),
      { oneway: index % 2 ? '-1' : 'yes' },
    ),
  );
  for (const [name, north, oneway] of [
    ['Piston', -400, 'no'],
    ['Clutch', -200, 'yes'],
    ['Valve', 200, '-1'],
    ['Rotor', 400, 'no'],
  ] as const)
    road(
      'residential',
      `${name} Street`,
      avenues.map((east) => [east, north]),
      { oneway },
    );

  for (const east of [-4000, 4000]) road('primary', '', circle([east, 0], 30), { junction: 'roundabout' });
  road('primary', 'Bay Road', [[4030, 0], [5000, 0], coast(0)], { maxspeed: '60' });

  const climb = range(-3800, -400, 50).map((east): Spot => [
    east,
    Math.round(260 * Math.sin((east + 3800) / 361) * Math.sin((east + 3800) / 1082)),
  ]);
  const descent = range(200, 3800, 50).map((east): Spot => [
    east,
    Math.round((900 * (3800 - east)) / 3600 + 150 * Math.sin((east - 200) / 191)),
  ]);
  road(
    'primary',
    'Pass Road',
    [[-3970, 0], ...climb, [0, 0], ...hairpins(), [0, 180], [60, 500], [0, 900], ...descent, [3970, 0]],
    { maxspeed: '70' },
  );
  road('tertiary', 'Tappet Road', [
    [0, 900],
    [-150, 1500],
    [0, 2000],
  ]);
  road(
    'tertiary',
    'Tappet Tunnel',
    [
      [0, 2000],
      [0, 3200],
    ],
    { tunnel: 'yes' },
  );
  road('tertiary', 'Tappet Road', [[0, 3200], coast(90)]);

  // A tolled dual carriageway between the roundabouts, with ramps to the south coast halfway.
  const motorway = { ...oneWay, toll: 'yes', maxspeed: '110', ref: 'M1' };
  const carriageway = (north: number): Spot[] => range(-3000, 3000, 500).map((east) => [east, north]);
  road(
    'motorway',
    'Flywheel Expressway',
    [[-4000, -600], ...carriageway(-1520), [4020, -620], [4000, -600]],
    motorway,
  );
  road(
    'motorway',
    'Flywheel Expressway',
    [[4000, -600], ...carriageway(-1500).reverse(), [-3960, -600], [-4000, -600]],
    motorway,
  );
  for (const east of [-4000, 4000])
    road('primary', 'Expressway Approach', [
      [east, -30],
      [east, -600],
    ]);
  road(
    'motorway_link',
    '',
    [
      [-500, -1520],
      [-200, -1570],
      [0, -1700],
    ],
    oneWay,
  );
  road(
    'motorway_link',
    '',
    [
      [0, -1700],
      [200, -1570],
      [500, -1520],
    ],
    oneWay,
  );
  road(
    'motorway_link',
    '',
    [
      [500, -1500],
      [200, -1450],
      [0, -1320],
    ],
    oneWay,
  );
  road(
    'motorway_link',
    '',
    [
      [0, -1320],
      [-200, -1450],
      [-500, -1500],
    ],
    oneWay,
  );
  road(
    'tertiary',
    'Sands Road',
    [
      [0, -1320],
      [0, -1700],
    ],
    { bridge: 'yes', layer: '1' },
  );
  road('tertiary', 'Sands Road', [[0, -1700], [120, -2800], coast(270)]);
}

function addPlaces(osm: OsmWriter): void {
  osm.node([-5000, 0], { place: 'town', name: 'Port Pinion' });
  osm.node(coast(0), { place: 'town', name: 'Gasket Bay' });
  osm.node(coast(90), { place: 'village', name: 'North Tappet' });
  osm.node(coast(270), { place: 'village', name: 'Sump Sands' });
  osm.node([0, 900], { mountain_pass: 'yes', name: 'Camshaft Pass' });
  osm.node([4700, 3600], { tourism: 'viewpoint', name: 'Dipstick Point' });
  osm.node([-4400, 25], { amenity: 'fuel', name: 'Pinion Fuel' });
  osm.node([5000, 25], { amenity: 'fuel', name: 'Bay Services' });
  osm.node([-30, 920], { amenity: 'cafe', name: 'Café Crémaillère' });
  osm.node([-5100, 20], { amenity: 'cafe', name: 'The Idle Cup' });
  osm.node([5100, 30], { amenity: 'charging_station', operator: 'Volt Stop' });
  osm.node([5500, 30], { amenity: 'restaurant', name: 'The Big End' });
  osm.node([40, 930], { amenity: 'toilets' });
  osm.node([-70, 880], { amenity: 'parking' });
  osm.node([-4900, -30], { amenity: 'parking', access: 'private' });
  for (const [index, east] of range(-5360, -4640, 80).entries()) {
    for (const [side, north] of [-330, -260, -130, -60, 60, 130, 260, 330].entries()) {
      const address: Tags =
        north === 60 ? { 'addr:housenumber': String(2 * index + 1), 'addr:street': 'High Street' } : {};
      const size = 14 + ((index * 7 + side * 3) % 9);
      osm.way(
        [
          [east - size, north - 18],
          [east + size, north - 18],
          [east + size, north + 18],
          [east - size, north + 18],
          [east - size, north - 18],
        ],
        { building: 'yes', ...address },
      );
    }
  }
  osm.way(circle([-2200, 1500], 1050), { landuse: 'forest' });
  osm.way(circle([2300, 2000], 850), { landuse: 'forest' });
  osm.way(circle([-1800, -720], 330), { natural: 'water', name: 'Radiator Lake' });
}

/** A fictional island with what breaks navigators, as OpenStreetMap XML. */
export function testIslandOsm(): string {
  const osm = new OsmWriter();
  addRoads(osm);
  addPlaces(osm);
  osm.way(
    range(0, 360, 2).map((angle) => coast(angle % 360, 1.12 + 0.2 * Math.exp(-(((angle - 48) / 9) ** 2)))),
    { natural: 'coastline' },
  );
  return osm.toXml();
}
