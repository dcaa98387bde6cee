// Stand-ins for the compiled half of the libraries that every test of the app loads.

require('react-native').View.prototype.getBoundingClientRect = () => ({
  width: 280,
  height: 300,
});

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@sayem314/react-native-keep-awake/NativeKCKeepAwake', () => ({
  activate: jest.fn(),
  deactivate: jest.fn(),
}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-share/lib/commonjs/codegenSpec/NativeRNShare', () => ({
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: jest.fn(),
}));

// The phone's folders are real ones, made on first use and removed after the test file.
jest.mock('@dr.pogodin/react-native-fs', () => {
  const fs = require('node:fs');
  const pathOf = (uri: string) => uri.replace(/^file:\/\//, '');
  return {
    DocumentDirectoryPath: mockFolder(),
    CachesDirectoryPath: mockFolder(),
    copyFile: (from: string, to: string) =>
      fs.promises.copyFile(pathOf(from), pathOf(to)),
    exists: async (path: string) => fs.existsSync(pathOf(path)),
    unlink: (path: string) => fs.promises.rm(pathOf(path), { recursive: true }),
    mkdir: (path: string) => fs.promises.mkdir(path, { recursive: true }),
    readdir: fs.promises.readdir,
    writeFile: fs.promises.writeFile,
  };
});

const folders: string[] = [];

function mockFolder() {
  const prefix = `${require('node:os').tmpdir()}/league-phone-`;
  folders.push(require('node:fs').mkdtempSync(prefix));
  return folders.at(-1);
}

afterAll(() => {
  for (const folder of folders) {
    require('node:fs').rmSync(folder, { recursive: true });
  }
});

require('react-native-mmkv-storage/jest/mmkvJestSetup.js');
require('react-native-mmkv-storage/jest/dist/jest/memoryStore.js').mock();

// MMKV's own stand-in empties a store that is opened a second time. The real one does not.
const mmkv = globalThis as any;
const createStore = mmkv.setupMMKVInstance;
mmkv.setupMMKVInstance = (id: string) =>
  Boolean(mmkv.getAllKeysMMKV(id)) || createStore(id);
