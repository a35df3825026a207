import { ensureWebApp } from './web-build/ensure-web-app';

await ensureWebApp();
