import { Directory, File, Paths } from "expo-file-system";

/** Holds unsaved photos and downloaded documents, until sign-out or the next launch. */
const directory = new Directory(Paths.cache, "session");

/** Returns the URI of the new file. */
export function writeTemporaryFile(name: string, bytes: Uint8Array): string {
  const file = new File(directory, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  return file.uri;
}

/** Returns the new URI of the file. */
export function moveToTemporaryFiles(uri: string): string {
  const file = new File(uri);
  directory.create({ intermediates: true, idempotent: true });
  file.move(directory);
  return file.uri;
}

/** Deletes a copy that the camera or the document picker wrote to the cache directory. */
export function deleteCachedFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

export function clearTemporaryFiles(): void {
  if (directory.exists) directory.delete();
}
