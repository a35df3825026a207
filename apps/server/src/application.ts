import { mkdir } from 'node:fs/promises';
import { stampDataDir } from './database/migrations';
import { addExportParts } from './export-parts';
import { answerOperatorCommands } from './operator/channel';
import { sweepStagingDirs } from './operator/staging';
import { lockFolder } from './runtime/folder-lock';
import { type Clock, systemClock } from './runtime/clock';
import { type Infrastructure, openInfrastructure } from './infrastructure';
import type { Settings } from './runtime/settings';
import { createServices, type Services } from './services';

/** The product without its port: what both the server and the operator's commands run on. */
export interface Application {
  infrastructure: Infrastructure;
  services: Services;
  close(): Promise<void>;
}

export async function openApplication(settings: Settings, clock: Clock = systemClock): Promise<Application> {
  const closeSteps: (() => unknown)[] = [];
  const onClose = (step: () => unknown): void => void closeSteps.unshift(step);
  const close = async (): Promise<void> => {
    for (const step of closeSteps.splice(0)) await step();
  };
  try {
    await mkdir(settings.DATA_DIR, { recursive: true, mode: 0o700 });
    await stampDataDir(settings.DATA_DIR);
    // Two processes on one embedded database lose rows silently.
    const lock = settings.DATABASE_URL ? null : await lockFolder(settings.DATA_DIR);
    onClose(() => lock?.release());
    const infrastructure = await openInfrastructure(settings, clock, onClose);
    const services = createServices(infrastructure);
    addExportParts(services, infrastructure.database);
    infrastructure.jobs.every('sweep-staging', '27 * * * *', () =>
      sweepStagingDirs(settings.DATA_DIR, clock.now()),
    );
    await infrastructure.jobs.open();
    onClose(() => infrastructure.jobs.stop());
    await services.postedDrives.checkStoredTraces();
    await services.convoyPlaces.expelTheBanned();
    const application = { infrastructure, services, close };
    lock?.onConnection((socket) => void answerOperatorCommands(socket, application));
    return application;
  } catch (error) {
    await close();
    throw error;
  }
}
