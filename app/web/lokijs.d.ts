declare module 'lokijs/src/incremental-indexeddb-adapter' {
  export default class IncrementalIndexedDBAdapter {
    loadDatabase(name: string, callback: (loaded: unknown) => void): void;
  }
}
