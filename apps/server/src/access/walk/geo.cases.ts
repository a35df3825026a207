import { encodePolyline } from '@convoy/core';
import { defineWalk } from './walk';

const polyline = encodePolyline([
  { lat: 46, lon: 8 },
  { lat: 47, lon: 8 },
]);

export default defineWalk({
  scene: async (server) => ({ roles: { driver: await server.signUp() } }),
  cases: {
    'GET /maps/coverage': { allowed: 'anyone' },
    'GET /maps/styles/{theme}': { allowed: 'anyone', input: () => ({ theme: 'dark' }) },
    'GET /maps/sprites/{name}': { allowed: 'anyone', input: () => ({ name: 'dark.png' }) },
    'GET /maps/fonts/{font}/{range}': { allowed: 'anyone', input: () => ({ font: 'Noto', range: '0-255' }) },
    'GET /maps/{source}/{zoom}/{x}/{y}': {
      allowed: 'anyone',
      input: () => ({ source: 'streets', zoom: 9, x: 0, y: 0 }),
    },
    'POST /places/along': { allowed: 'signed in', input: () => ({ polyline, kind: 'fuel' }) },
    'POST /places/at': { allowed: 'signed in', input: () => ({ lat: 46, lon: 8 }) },
    'POST /places/directions': {
      allowed: 'signed in',
      input: () => ({ q: 'https://www.google.com/maps/dir/46.1,8.1/46.2,8.2' }),
    },
    'POST /routes/match': { allowed: 'signed in', input: () => ({ polyline }) },
    'POST /routes/loops': {
      allowed: 'signed in',
      input: () => ({ from: { lat: 46, lon: 8 }, durationS: 3600 }),
    },
    'POST /routes/import': {
      allowed: 'signed in',
      send(_scene, token, server) {
        const body = new FormData();
        body.append('file', new Blob(['<gpx/>']));
        return server.request('POST', '/routes/import', { token, body });
      },
    },
    'GET /places': { allowed: 'signed in', input: () => ({ q: '46,8' }) },
    'POST /routes': {
      allowed: 'signed in',
      input: () => ({ from: { lat: 46, lon: 8 }, to: { lat: 47, lon: 8 } }),
    },
  },
});
