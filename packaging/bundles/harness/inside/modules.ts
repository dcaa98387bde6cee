// Compiled modules. Those that must answer at once are here; the others call Node.
import type { Props, Setup } from '../protocol';
import { callNode, report } from './channel';
import { nativeDom } from './fabric';

const BASE64 =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';

const getRandomBase64 = (bytes: number): string =>
  Array.from({ length: Math.ceil((bytes * 4) / 3) }, () =>
    BASE64.charAt(Math.random() * BASE64.length),
  )
    .join('')
    .padEnd(Math.ceil(bytes / 3) * 4, '=');

function installMmkv(storage: Props): true {
  const set = (key: string, value: unknown, store = 'keychain'): true => {
    storage[`${store}/${key}`] = value;
    void callNode('Storage', 'keep', [storage]);
    return true;
  };
  const get = (key: string, store = 'keychain'): unknown =>
    storage[`${store}/${key}`] ?? null;
  const has = (key: string, store?: string): boolean =>
    get(key, store) !== null;
  Object.assign(globalThis, {
    setupMMKVInstance: () => true,
    setMMKVServiceName: () => {},
    setStringMMKV: set,
    setBoolMMKV: set,
    getStringMMKV: get,
    containsKeyMMKV: has,
    removeValueMMKV: (key: string, store: string) => set(key, null, store),
    setSecureKey: (alias: string, key: string) => set(alias, key),
    getSecureKey: get,
    secureKeyExists: has,
  });
  return true;
}

const inNode = (module: string, constants: Props): Props =>
  new Proxy<Props>(
    { ...constants, getConstants: () => constants },
    {
      get: (known, method) =>
        typeof method === 'symbol' || method in known || method === '__esModule'
          ? Reflect.get(known, method)
          : (...args: unknown[]) => callNode(module, method, args),
    },
  );

export function installModules({ modules, storage }: Setup): void {
  const nativeModuleProxy: Props = {
    MMKVStorage: { install: () => installMmkv(storage) },
    RNGetRandomValues: { getRandomBase64 },
    NativeDOMCxx: nativeDom,
    NativeReactNativeFeatureFlagsCxx: {},
    NativeMicrotasksCxx: {
      queueMicrotask: (task: () => void) =>
        Promise.resolve().then(task).catch(report),
    },
  };
  for (const [name, constants] of Object.entries(modules)) {
    nativeModuleProxy[name] = inNode(name, constants);
  }
  Object.assign(globalThis, { nativeModuleProxy });
}
