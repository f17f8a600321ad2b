import { createStore, del, get, keys, set } from "idb-keyval";
import type { Folder } from "../services/device";

export function openFolder(folderName: string): Folder {
  const store = createStore(`handtrail-${folderName}`, "files");
  const open: Folder["open"] = (name) => get<Blob>(name, store);
  return {
    list: () => keys<string>(store),
    writeText: (name, text) => set(name, text, store),
    readText: async (name) => (await get<string>(name, store)) ?? "",
    keep: async (name, uri) => set(name, await (await fetch(uri)).blob(), store),
    open,
    uriOf: async (name) => URL.createObjectURL((await open(name)) ?? new Blob()),
    remove: (name) => del(name, store),
  };
}
