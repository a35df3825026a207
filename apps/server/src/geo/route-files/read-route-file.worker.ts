import { parentPort, workerData } from 'node:worker_threads';
import { readIn } from '../../runtime/readers';
import { readRouteFile, RouteFileError } from './read-route-file';

const { bytes, locale } = workerData as { bytes: Uint8Array; locale: string };
try {
  parentPort?.postMessage(readIn(locale, () => readRouteFile(bytes)));
} catch (error) {
  if (!(error instanceof RouteFileError)) throw error;
  parentPort?.postMessage(error.message);
}
