import { mkdir, readFile, rm } from "node:fs/promises";
import { dirname, join } from "node:path";
import writeFileAtomic from "write-file-atomic";
import { faultCode } from "../db/faults";

export interface MediaStore {
  /** Resolves once the bytes are on disk. */
  put(key: string, bytes: Buffer): Promise<void>;
  read(key: string): Promise<Buffer>;
  remove(key: string): Promise<void>;
}

export function diskStore(root: string): MediaStore {
  return {
    async put(key, bytes) {
      const path = join(root, key);
      await mkdir(dirname(path), { recursive: true, mode: 0o750 });
      await writeFileAtomic(path, bytes);
    },
    read: (key) => readFile(join(root, key)),
    remove: (key) => rm(join(root, key), { force: true }),
  };
}

/** For `.catch`: a file that is not there gives undefined. */
export function unlessMissing(error: unknown): undefined {
  if (faultCode(error) !== "ENOENT") throw error;
}
