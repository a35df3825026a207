import type * as MapLibre from '@maplibre/maplibre-react-native';
import type { Feature, FeatureCollection } from 'geojson';
import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle } from 'react';

/** What each of the map's sources was last given, and where the camera was last sent. */
export const mapContents = {
  sources: {} as Record<string, Feature[]>,
  camera: null as Parameters<MapLibre.CameraRef['easeTo']>[0] | null,
};

export const maplibre = {
  Map: function FakeMap({ children, onDidFinishLoadingStyle }: MapLibre.MapProps): ReactNode {
    const load = useEffectEvent(() => onDidFinishLoadingStyle?.(null as never));
    useEffect(() => void load(), []);
    return children;
  },
  Camera: function FakeCamera({ ref }: MapLibre.CameraProps): ReactNode {
    useImperativeHandle(ref, () => ({
      easeTo: (camera) => void (mapContents.camera = camera),
      fitBounds() {},
      jumpTo() {},
      flyTo() {},
      zoomTo() {},
      setStop: async () => {},
    }));
    return null;
  },
  GeoJSONSource: function FakeSource({ id = '', data }: MapLibre.GeoJSONSourceProps): ReactNode {
    useEffect(() => void (mapContents.sources[id] = (data as FeatureCollection).features));
    return null;
  },
  Layer: (_props: MapLibre.LayerProps): ReactNode => null,
};
