import type * as MapLibre from 'maplibre-gl';

const PROTOCOL = 'kept';
const PREFIX = `${PROTOCOL}://`;
/** How long a weak signal may try before the kept copy is drawn. */
const PATIENCE_MS = 2000;

/** Sends each of a map's requests through `readKeptMaps`. Only a secure page has caches. */
export const throughKeptMaps: MapLibre.RequestTransformFunction = (url) => ({
  url: isSecureContext ? PREFIX + url : url,
});

/** Lets maps draw from what `keepMapAlong` stored. It needs no service worker, which an untrusted certificate rules out. */
export function readKeptMaps(maplibre: typeof MapLibre): void {
  // Its workers would otherwise end with the lobby's map, and be fetched again for the drive's.
  maplibre.prewarm();
  maplibre.addProtocol(PROTOCOL, async ({ url: address, type }, { signal }) => {
    const url = address.slice(PREFIX.length);
    const read = async (response: Response): Promise<{ data: object }> => {
      if (!response.ok)
        throw new maplibre.AJAXError(response.status, response.statusText, url, await response.blob());
      return { data: (await (type === 'json' ? response.json() : response.arrayBuffer())) as object };
    };
    const kept = await caches.match(url);
    if (!kept) return fetch(url, { signal }).then(read);
    return fetch(url, { signal: AbortSignal.timeout(PATIENCE_MS) })
      .then(read)
      .catch(() => read(kept));
  });
}
