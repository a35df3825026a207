import { adaptWebSocket, type Ports, systemClock } from '@convoy/client';
import { randomUUID } from 'expo-crypto';
import { audio } from './audio';
import { locationSource } from './location';
import { log } from './log';
import { files } from './media/files';
import { network } from './network';
import { secureStorage } from './secure-storage';
import { speak } from './speech';
import { storage } from './storage';

export const devicePorts: Ports = {
  clock: systemClock,
  log,
  storage,
  secureStorage,
  files,
  network,
  location: locationSource,
  audio,
  speak,
  fetch: (request) => fetch(request),
  openSocket: (url, events) => adaptWebSocket(new WebSocket(url), events),
  randomUuid: randomUUID,
};
