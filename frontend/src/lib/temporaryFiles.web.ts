// A browser's photos are `blob:` and `data:` URLs, which leave no file behind.

export function moveToTemporaryFiles(uri: string): string {
  return uri;
}

export function deleteCachedFile(): void {}

export function clearTemporaryFiles(): void {}
