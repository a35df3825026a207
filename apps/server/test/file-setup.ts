import { afterAll, vi } from 'vitest';
import './compiled-postgres';
import { pushService } from './push-service';
import { webPushService } from './web-push-service';

// Expo's SDK reads this once, when it is imported. Set before every test file, it keeps them all off the real service.
process.env.EXPO_BASE_URL ??= await pushService.open();
await webPushService.takeOverHttps();

// The worker goes on to another file.
afterAll(() => void vi.restoreAllMocks());
