import { randomUUID } from "node:crypto";
import type { Device } from "../../frontend/src/services/device";

const MB = 1024 * 1024;

/** What AsyncStorage holds on Android: in all, and in one value. */
export const ANDROID_CAPS = { total: 6 * MB, value: 2 * MB };

export const dataUri = (bytes) => `data:image/png;base64,${Buffer.from(bytes).toString("base64")}`;

/** What outlives the app on a phone. Two devices on one disk are a restart, or two browser tabs. */
export function memoryDisk({ caps = ANDROID_CAPS } = {}) {
  const disk = {
    caps,
    values: new Map(),
    used: 0,
    /** By absolute address. */
    folders: new Map(),
    documents: `file:///${randomUUID()}/`,
    secret: null,
    watchers: new Set(),
    /** Set it to make every write fail. */
    full: false,
    /** As iOS does when it updates an app. */
    moveDocuments() {
      const from = disk.documents;
      disk.documents = `file:///${randomUUID()}/`;
      disk.folders = new Map(
        [...disk.folders].map(([path, files]) => [path.replace(from, disk.documents), files]),
      );
    },
    /** The contents of the files in the folders whose names start so. */
    files: (prefix = "") =>
      [...disk.folders]
        .filter(([path]) => path.startsWith(disk.documents + prefix))
        .flatMap(([, files]) => [...files.values()]),
  };
  return disk;
}

function keyValuesOn(disk, write, announce) {
  const sizeOf = (key, value) => (value === undefined ? 0 : Buffer.byteLength(key + value));
  return {
    getAllKeys: async () => [...disk.values.keys()].sort(),
    multiGet: async (keys) => keys.map((key) => [key, disk.values.get(key) ?? null]),
    multiSet: (pairs) =>
      write(() => {
        let { used } = disk;
        for (const [key, value] of pairs) {
          if (sizeOf("", value) > disk.caps.value) throw new Error("Row too big");
          used += sizeOf(key, value) - sizeOf(key, disk.values.get(key));
        }
        if (disk.full || used > disk.caps.total) throw new Error("Database or disk is full");
        disk.used = used;
        for (const [key, value] of pairs) disk.values.set(key, value);
        for (const [key] of pairs) announce(key);
      }),
    multiRemove: (keys) =>
      write(() => {
        for (const key of keys) {
          disk.used -= sizeOf(key, disk.values.get(key));
          if (disk.values.delete(key)) announce(key);
        }
      }),
  };
}

function folderOn(disk, write, folderName) {
  const path = () => `${disk.documents}${folderName}/`;
  const files = () => disk.folders.get(path()) ?? disk.folders.set(path(), new Map()).get(path());
  const put = (name, content) =>
    write(() => {
      if (disk.full) throw new Error("No space left on device");
      files().set(name, content);
    });
  function contentAt(uri) {
    if (uri.startsWith("data:")) return Buffer.from(uri.split(",")[1], "base64");
    const cut = uri.lastIndexOf("/") + 1;
    const content = disk.folders.get(uri.slice(0, cut))?.get(uri.slice(cut));
    if (content === undefined) throw new Error(`No such file: ${uri}`);
    return content;
  }
  return {
    list: async () => [...files().keys()],
    writeText: put,
    readText: async (name) => contentAt(path() + name),
    keep: async (name, uri) => put(name, contentAt(uri)),
    open: async (name) => (files().has(name) ? new Blob([files().get(name)]) : undefined),
    uriOf: async (name) => path() + name,
    remove: (name) => write(() => void files().delete(name)),
  };
}

/**
 * One run of the app on a disk. `beforeWrite` may throw, which is how a test kills the app between
 * two writes. Any other option replaces that part of the device.
 */
export function memoryDevice({ disk = memoryDisk(), beforeWrite = () => {}, ...parts } = {}) {
  const own = new Set();
  async function write(change) {
    beforeWrite();
    change();
  }
  function announce(key) {
    for (const watcher of disk.watchers) if (!own.has(watcher)) watcher(key);
  }
  const keepSecret = (secret) =>
    write(() => {
      disk.secret = secret;
      announce("secret");
    });
  const device: Device = {
    keyValues: keyValuesOn(disk, write, announce),
    watchKeys(watcher) {
      own.add(watcher);
      disk.watchers.add(watcher);
      return () => void disk.watchers.delete(watcher);
    },
    folder: (name) => folderOn(disk, write, name),
    vault: { read: async () => disk.secret, write: keepSecret, clear: () => keepSecret(null) },
    newId: randomUUID,
    now: () => Date.now(),
    later(delay, work) {
      const timer = setTimeout(work, delay);
      timer.unref?.();
      return () => clearTimeout(timer);
    },
    ...parts,
  };
  return { ...device, disk };
}
