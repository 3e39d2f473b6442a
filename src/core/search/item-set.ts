/** A set of item ids. Without a JIT, a byte for each id is many times quicker than a `Set`. */
export interface ItemSet {
  /** 1 at each member's id. */
  has: Uint8Array;
  size: number;
}

export function toItemSet(lastId: number, lists: readonly (readonly number[])[]): ItemSet {
  const has = new Uint8Array(lastId + 1);
  let size = 0;
  for (const ids of lists) {
    for (let at = 0; at < ids.length; at++) {
      const id = ids[at] ?? 0;
      if (has[id] === 0) {
        has[id] = 1;
        size++;
      }
    }
  }
  return { has, size };
}
