import { parentPort, workerData } from 'node:worker_threads';
import { readRouteFile, RouteFileError } from './read-route-file';

try {
  parentPort?.postMessage(readRouteFile(workerData as Uint8Array));
} catch (error) {
  if (!(error instanceof RouteFileError)) throw error;
  parentPort?.postMessage(error.message);
}
