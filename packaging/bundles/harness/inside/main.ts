// Runs in Hermes before the bundle. Version 0.12 has no classes, and one `let` for all turns of a loop.
import type { Commands, Props } from '../protocol';
import { post, replyCommands, report } from './channel';
import { nextTimerMs, skip } from './clock';
import { takeNewTree, viewCommands } from './fabric';
import { installModules } from './modules';
import './newerHermes';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: Props): void;
};
declare const RN$AppRegistry: {
  runApplication(name: string, options: Props): void;
};
declare const __rctDeviceEventEmitter: {
  emit(name: string, payload: unknown): void;
};

const ERROR_LEVEL = 3;

const commands: Commands = {
  ...replyCommands,
  ...viewCommands,
  setUp(setup) {
    skip(setup.skippedMs);
    installModules(setup);
  },
  run(script) {
    // eslint-disable-next-line no-eval
    (0, eval)(script);
  },
  start: name =>
    RN$AppRegistry.runApplication(name, { rootTag: 1, fabric: true }),
  status: () => ({ tree: takeNewTree(), nextTimerMs: nextTimerMs() }),
  skip,
  deviceEvent: (name, payload) => __rctDeviceEventEmitter.emit(name, payload),
};

function obey(name: keyof Commands, args: unknown[]): void {
  try {
    post({ kind: 'result', value: Reflect.apply(commands[name], null, args) });
  } catch (error) {
    report(error);
  }
}

HermesInternal.enablePromiseRejectionTracker({
  allRejections: true,
  onUnhandled: (_id: number, reason: unknown) => report(reason),
});

Object.assign(globalThis, {
  obey,
  RN$Bridgeless: true,
  RN$registerCallableModule: () => {},
  RN$handleException: (error: unknown) => [report(error)],
  nativeLoggingHook: (text: string, level: number) =>
    level >= ERROR_LEVEL && report(text),
  __nativeComponentRegistry__hasComponent: () => true,
  // Apple's button is the one view of the old architecture, which describes itself this way.
  RN$LegacyInterop_UIManager_getConstants: () => ({
    RNAppleAuthButtonViewManagerWhiteSignIn: { NativeProps: {} },
  }),
});
