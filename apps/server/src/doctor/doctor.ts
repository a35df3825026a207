import { readSettings, type Settings } from '../runtime/settings';
import { failed, type Finding, reasonOf } from './finding';
import { checkMail } from './mail';
import { checkOutsideMaps, checkRouting } from './maps';
import { checkListening, checkProxySettings, checkPublicAddress } from './network';
import { checkDatabase, checkDisk } from './storage';

const CHECKS: Record<string, (settings: Settings, mailTo?: string) => Promise<Finding[]>> = {
  Settings: checkProxySettings,
  Disk: checkDisk,
  Server: checkListening,
  Database: checkDatabase,
  Routing: checkRouting,
  Maps: checkOutsideMaps,
  Mail: checkMail,
  Address: checkPublicAddress,
};

/** Looks a server over from its own machine, and changes none of its data. */
export async function examine(
  environment: NodeJS.ProcessEnv,
  mailTo?: string,
): Promise<(Finding & { subject: string })[]> {
  let settings: Settings;
  try {
    settings = readSettings(environment);
  } catch (error) {
    return (error as Error).message.split('\n').map((line) => ({ subject: 'Settings', ...failed(line) }));
  }
  const bySubject = Object.entries(CHECKS).map(async ([subject, check]) => {
    const findings = await check(settings, mailTo).catch((error: Error) => [
      failed(error.cause ? `${error.message} (${reasonOf(error)})` : reasonOf(error)),
    ]);
    return findings.map((finding) => ({ subject, ...finding }));
  });
  return (await Promise.all(bySubject)).flat();
}
