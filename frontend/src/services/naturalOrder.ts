// Shared, because on Android each localeCompare call constructs a native collator.
const numericCollator = new Intl.Collator("en", { numeric: true });

/** Compares strings with embedded numbers by value: "Desk 10" sorts after "Desk 9". */
export function compareNaturalOrder(a: string, b: string): number {
  return numericCollator.compare(a, b);
}
