const MB = 1024 * 1024;

/** Past any of these, the answer is a quick refusal. */
export const LIMITS = {
  jsonBytes: MB,
  batchActions: 200,
  imageBytes: 10 * MB,
  imagePixels: 50_000_000,
  importBytes: 20 * MB,
  importRows: 100_000,
  noteCharacters: 2000,
  masterChildren: 2000,
  orderParcels: 50,
  pageRows: 200,
  photosPerPackage: 5,
  photoLongEdge: 1600,
} as const;
