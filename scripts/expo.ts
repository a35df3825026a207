import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

export const MOBILE_DIR = 'apps/mobile';

/** Runs Expo's command line with no network and no telemetry. Its output is shown only if it fails. */
export async function runExpo(args: string[], environment: Record<string, string> = {}): Promise<void> {
  const expo = spawn(process.execPath, [createRequire(import.meta.url).resolve('expo/bin/cli'), ...args], {
    cwd: MOBILE_DIR,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...environment },
  });
  let output = '';
  for (const stream of [expo.stdout, expo.stderr]) stream.on('data', (chunk) => (output += chunk));
  const [exitCode] = await once(expo, 'close');
  if (exitCode !== 0) throw new Error(`expo ${args.join(' ')} failed:\n${output}`);
}
