import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Small strings that survive a restart. */
export interface SettingsStore {
  get(key: string): string | null;
  set(key: string, value: string): void;
  remove(key: string): void;
}

export interface TokenStore {
  get(): string | null;
  set(token: string): void;
  remove(): void;
}

export interface Connection {
  /** Whether there is a network. The server may still be out of reach. */
  isOnline(): boolean;
  /** Both return a function that stops the listening. */
  subscribe(listener: (online: boolean) => void): () => void;
  onForeground(listener: () => void): () => void;
}

/** A picture on this device: a file:// address on a phone, a data: address in the browser. */
export interface LocalFile {
  uri: string;
  type: string;
  name: string;
}

export type PhotoPick =
  | { outcome: 'picked'; photo: LocalFile }
  | { outcome: 'cancelled' | 'denied' | 'failed' };

/** Names a photo that waits for its upload. Safe to store. */
export interface KeptPhoto {
  location: string;
  type: string;
}

/** The server's crests and photos on this device, by their names there. */
export interface PictureCopies {
  names(): Promise<string[]>;
  /** An address as in `LocalFile`. */
  find(name: string): Promise<string | undefined>;
  keep(name: string, dataAddress: string): Promise<void>;
  drop(name: string): Promise<void>;
}

export interface AppleCredential {
  identityToken: string;
  nonce: string;
  /** The server trades it for the token that it revokes when the account is deleted. */
  authorizationCode?: string | null;
  displayName?: string;
}

export interface AppleSignIn {
  isAvailable: boolean;
  /** Null when the user backs out. */
  request(): Promise<AppleCredential | null>;
}

/** A share image that is on screen. `name` is its file's, without the ending. */
export interface ShownCard {
  svg: string;
  view: RefObject<View | null>;
  name: string;
}

export interface ShareContent {
  image?: LocalFile;
  link?: string;
}

/** A browser with no share sheet downloads the image and copies the link. */
export type ShareOutcome =
  'shared' | 'cancelled' | 'downloaded' | 'copied' | 'downloadedAndCopied';

/** Whether this copy of the app may write to the device's storage. */
export interface StorageAccess {
  state(): 'granted' | 'otherTab' | 'denied';
  subscribe(listener: () => void): () => void;
  /** Asks again, and takes over from another tab. */
  claim(): void;
}

export interface PhotoFiles {
  toFormPart: (photo: KeptPhoto) => unknown;
  discard: (photo: KeptPhoto) => Promise<void>;
  /** Keeps this phone's copy of a stored picture for an upload, if it has one. */
  keepCopy: (name: string) => Promise<KeptPhoto | undefined>;
}
