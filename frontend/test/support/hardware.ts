import { randomUUID } from "node:crypto";

/** What the phone's disk and keychain hold. */
export const disk = new Map();
export const keychain = new Map();

const uriOf = (parts) => parts.map((part) => part.uri ?? part).join("/");

class File {
  constructor(...parts) {
    this.uri = uriOf(parts);
  }
  get name() {
    return this.uri.split("/").at(-1);
  }
  get exists() {
    return disk.has(this.uri);
  }
  create({ overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error(`File already exists: ${this.uri}`);
    this.write("");
  }
  delete() {
    if (!disk.delete(this.uri)) throw new Error(`No such file: ${this.uri}`);
  }
  move(directory) {
    const content = disk.get(this.uri);
    this.delete();
    this.uri = uriOf([directory, this.name]);
    this.write(content);
  }
  write = (content) => void disk.set(this.uri, Buffer.from(content));
  text = async () => (await this.bytes()).toString();
  arrayBuffer = () => this.bytes();
  async bytes() {
    if (!this.exists) throw new Error(`No such file: ${this.uri}`);
    return disk.get(this.uri);
  }
}

class Directory {
  constructor(...parts) {
    this.uri = uriOf(parts);
  }
  get exists() {
    return this.list().length > 0;
  }
  create() {}
  delete = () => this.list().forEach((file) => file.delete());
  list = () =>
    [...disk.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
}

export const fileSystem = {
  File,
  Directory,
  Paths: { document: "file:///documents", cache: "file:///cache" },
};

/** Its "photos" are files that hold their size as JSON. */
export const imageManipulator = {
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: {
    manipulate(uri) {
      let size = JSON.parse(disk.get(uri));
      const editor = {
        resize({ width, height }) {
          const scale = width ? width / size.width : height / size.height;
          size = { width: size.width * scale, height: size.height * scale };
          return editor;
        },
        renderAsync: async () => ({
          ...size,
          saveAsync: async () => photoFile(size),
          release() {},
        }),
        release() {},
      };
      return editor;
    },
  },
};

export function photoFile(size) {
  const file = new File(fileSystem.Paths.cache, `${randomUUID()}.jpg`);
  file.write(JSON.stringify(size));
  return { ...size, uri: file.uri };
}
