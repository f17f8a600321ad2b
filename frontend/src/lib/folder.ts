import { toByteArray } from "base64-js";
import { Directory, File, Paths } from "expo-file-system";
import type { Folder } from "../services/device";

export function openFolder(folderName: string): Folder {
  const directory = new Directory(Paths.document, folderName);
  const fileAt = (name: string): File => new File(directory, name);
  function write(name: string, content: string | Uint8Array): void {
    const file = fileAt(name);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
  }
  return {
    list: async () => (directory.exists ? directory.list().map(({ name }) => name) : []),
    writeText: async (name, text) => write(name, text),
    readText: async (name) => fileAt(name).text(),
    async keep(name, uri) {
      write(
        name,
        uri.startsWith("data:")
          ? toByteArray(uri.slice(uri.indexOf(",") + 1))
          : await new File(uri).bytes(),
      );
    },
    open: async (name) => (fileAt(name).exists ? fileAt(name) : undefined),
    uriOf: async (name) => fileAt(name).uri,
    async remove(name) {
      if (fileAt(name).exists) fileAt(name).delete();
    },
  };
}
