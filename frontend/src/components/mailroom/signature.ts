export interface Signature {
  strokePoints: number;
  /** A PNG, as a `data:` address. */
  imageUri: string;
}

/** The pad fills its parent. A new `key` clears it. */
export interface SignaturePadProps {
  /** A finger is on the pad, or has left it. The page must not scroll meanwhile. */
  onDrawing(drawing: boolean): void;
  onSigned(signature: Signature): void;
}

export function countPoints(strokes: { points: unknown[] }[]): number {
  return strokes.reduce((sum, { points }) => sum + points.length, 0);
}
