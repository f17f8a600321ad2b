import { hash } from "node:crypto";

// RFC 6962, section 2.1. Entries and hashes are hex.
const hashHex = (hex: string): string => hash("sha256", Buffer.from(hex, "hex"));
const leafHash = (entry: string): string => hashHex(`00${entry}`);
const nodeHash = (left: string, right: string): string => hashHex(`01${left}${right}`);

export class MerkleTree {
  readonly root: string;
  /** From the leaves up. A last node without a partner moves up as it is. */
  private readonly levels: string[][] = [];

  constructor(entries: string[]) {
    let level = entries.map(leafHash);
    while (level.length > 1) {
      this.levels.push(level);
      level = level.flatMap((left, index, nodes) => {
        if (index % 2 === 1) return [];
        const right = nodes[index + 1];
        return right ? nodeHash(left, right) : left;
      });
    }
    this.root = level[0] ?? hashHex("");
  }

  /** The audit path of an entry, from its leaf upwards. */
  pathOf(index: number): string[] {
    return this.levels.flatMap((level, height) => level[(index >> height) ^ 1] ?? []);
  }
}

/** The root that an audit path leads to, or undefined if it does not fit a tree of this size. */
export function rootByPath(
  entry: string,
  index: number,
  size: number,
  path: string[],
): string | undefined {
  if (index >= size) return undefined;
  const siblings = path.values();
  let node = leafHash(entry);
  for (let at = index, width = size; width > 1; at >>= 1, width = Math.ceil(width / 2)) {
    if ((at ^ 1) >= width) continue;
    const sibling = siblings.next().value;
    if (!sibling) return undefined;
    node = at % 2 === 1 ? nodeHash(sibling, node) : nodeHash(node, sibling);
  }
  return siblings.next().done ? node : undefined;
}
