/** The part of AsyncStorage that we use. */
interface KeyValues {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

/** A folder that the system never purges. Names are relative, since iOS moves it on an update. */
export interface Folder {
  list(): Promise<string[]>;
  writeText(name: string, text: string): Promise<void>;
  readText(name: string): Promise<string>;
  /** Copies in a file from the camera's cache, or an image from a `data:` or `blob:` address. */
  keep(name: string, sourceUri: string): Promise<void>;
  /** Undefined if there is no such file. */
  open(name: string): Promise<Blob | undefined>;
  /** An address that an image view can show, and that `keep` can copy. */
  uriOf(name: string): Promise<string>;
  remove(name: string): Promise<void>;
}

/** Holds the session token. */
export interface Vault {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

/** What the services use of a phone or a browser. */
export interface Device {
  keyValues: KeyValues;
  /** Tells of keys that another browser tab changed. Returns how to stop. */
  watchKeys(listener: (key: string) => void): () => void;
  folder(name: string): Folder;
  vault: Vault;
  newId(): string;
  now(): number;
  /** Runs work after some milliseconds. Returns how to call it off. */
  later(delay: number, work: () => void): () => void;
}
