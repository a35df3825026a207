import { gzipSync } from 'node:zlib';
import GeoJSONVT from 'geojson-vt';
import vtPbf from 'vt-pbf';
import type { MapFeature } from '../regions/extract';

/** Cuts vector tiles from features, each of which names its layer and its first zoom. */
export class TileCutter {
  /** One for each first zoom, so that a country-wide tile never touches the buildings. */
  private readonly indexes: { minZoom: number; index: GeoJSONVT }[];

  constructor(features: MapFeature[], maxZoom: number) {
    this.indexes = [...new Set(features.map(({ properties }) => properties.minZoom))].map((minZoom) => ({
      minZoom,
      index: new GeoJSONVT(
        {
          type: 'FeatureCollection',
          features: features.filter(({ properties }) => properties.minZoom === minZoom),
        },
        { maxZoom, indexMaxZoom: 0 },
      ),
    }));
  }

  /** Gzipped, or null where there is nothing. */
  cut(zoom: number, x: number, y: number): Buffer | null {
    const layers: Record<string, { features: unknown[] }> = {};
    for (const { minZoom, index } of this.indexes) {
      for (const feature of (minZoom <= zoom && index.getTile(zoom, x, y)?.features) || []) {
        const tags = Object.entries(feature.tags ?? {}).filter(
          ([key]) => key !== 'layer' && key !== 'minZoom',
        );
        (layers[String(feature.tags?.layer)] ??= { features: [] }).features.push({
          ...feature,
          tags: Object.fromEntries(tags),
        });
      }
    }
    return Object.keys(layers).length > 0 ? gzipSync(vtPbf.fromGeojsonVt(layers, { version: 2 })) : null;
  }
}
