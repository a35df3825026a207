import { randomUUID } from 'node:crypto';
import type { Context, Script } from 'node:vm';
import type { Fix } from '@convoy/core';
import { toLocation } from '../../fakes/location-service';
import { Audio } from './audio';
import { Car } from './car';
import { CAR_ROOT, Display, PHONE_ROOT } from './display';
import { createExpo } from './expo-modules';
import { createHermesRealm } from './hermes';
import { Network } from './network';
import { reactNativeModules } from './react-native-modules';
import { inert } from './stub';
import type { System } from './system';
import { Timers } from './timers';

const LOG_LEVEL_ERROR = 3;

/** One run of a release bundle. All its JavaScript is real, React Native's and each library's too. */
export class AppProcess {
  readonly realm: Context;
  readonly display: Display;
  readonly network: Network;
  readonly audio = new Audio();
  readonly car = new Car();
  private readonly timers: Timers;
  private readonly expo: ReturnType<typeof createExpo>;
  private readonly runningTasks = new Map<string, () => void>();

  constructor(
    private readonly system: System,
    bundle: Script,
  ) {
    this.timers = new Timers(system.noteFault);
    this.display = new Display(this.timers.globals.setTimeout);
    this.network = new Network((event, payload) => this.emit(event, payload), system.noteFault);
    this.expo = createExpo(system, {
      ExpoFetchModule: this.network.fetchModule(),
      ExpoTaskManager: {
        EVENT_NAME: 'task',
        notifyTaskFinishedAsync: async (_name: string, { eventId }: { eventId: string }) =>
          this.runningTasks.get(eventId)?.(),
      },
    });
    const modules = {
      ...reactNativeModules(system),
      AudioAPIModule: this.audio.module,
      NativeDOMCxx: this.display.dom,
      NativeMicrotasksCxx: { queueMicrotask: (task: () => void) => void Promise.resolve().then(task) },
      WebSocketModule: this.network.webSocketModule,
    };
    this.realm = Object.assign(createHermesRealm(system.platform), this.timers.globals, this.audio.globals, {
      RN$Bridgeless: true,
      RN$registerCallableModule() {},
      RN$LegacyInterop_UIManager_getConstants: () => ({}),
      RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
      __nativeComponentRegistry__hasComponent: () => true,
      __workletsModuleProxy: inert(),
      expo: this.expo,
      nativeFabricUIManager: this.display.uiManager,
      nativeLoggingHook: (message: string, level: number) =>
        level >= LOG_LEVEL_ERROR && system.noteFault(message),
      nativeModuleProxy: Object.fromEntries(Object.entries(modules).map(([name, own]) => [name, inert(own)])),
      nativePerformanceNow: () => performance.now(),
      NitroModulesProxy: this.car.nitroProxy,
    });
    bundle.runInContext(this.realm);
    if (system.location.isAppOnScreen) this.showRoot('main', PHONE_ROOT, {});
    this.settleTimers();
  }

  openLink(path: string): void {
    this.emit('url', { url: `convoy:/${path}` });
  }

  setOnScreen(isOnScreen: boolean): void {
    this.system.location.setOnScreen(isOnScreen);
    this.emit('appStateDidChange', { app_state: isOnScreen ? 'active' : 'background' });
    this.settleTimers();
  }

  /** Hands a fix over as the system would, which may be not at all, and waits for the task to finish with it. */
  async deliverFix(fix: Fix): Promise<void> {
    const { location } = this.system;
    if (location.isWatcherFed) location.watcher?.(toLocation(fix));
    if (!location.isTaskFed) return;
    const executionInfo = { eventId: randomUUID(), taskName: 'convoy-location' };
    await new Promise<void>((resolve) => {
      this.runningTasks.set(executionInfo.eventId, resolve);
      this.settleTimers();
      const data = { locations: [toLocation(fix)] };
      this.expo.modules.ExpoTaskManager?.emit('task', { data, error: null, executionInfo });
    });
    this.runningTasks.delete(executionInfo.eventId);
    this.settleTimers();
  }

  showCarMap(): void {
    this.showRoot('AutoPlayRoot', CAR_ROOT, {
      colorScheme: 'dark',
      window: { width: 800, height: 480, scale: 1 },
    });
  }

  kill(): void {
    this.timers.kill();
    this.network.kill();
    this.system.location.killApp();
  }

  private showRoot(name: string, rootTag: number, initialProps: object): void {
    this.realm.RN$AppRegistry.runApplication(name, { rootTag, initialProps, fabric: true });
  }

  private emit(event: string, payload: object): void {
    this.realm.__rctDeviceEventEmitter.emit(event, payload);
  }

  private settleTimers(): void {
    const { platform, location } = this.system;
    this.timers.setPaused(platform === 'android' && !location.isAppOnScreen && this.runningTasks.size === 0);
  }
}
