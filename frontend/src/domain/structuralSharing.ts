// zustand's `shallow` builds two Maps for each comparison, and these run for each server event.

/** Returns `previous` if it has the same items as `next`, so that an equal list keeps its identity. */
export function replaceEqualList<Item>(previous: Item[], next: Item[]): Item[] {
  const isEqual =
    previous.length === next.length && next.every((item, index) => item === previous[index]);
  return isEqual ? previous : next;
}

/** Compares two objects of one type by the identity of their properties. */
export function hasEqualProperties<Value extends object>(first: Value, second: Value): boolean {
  for (const name in first) if (first[name] !== second[name]) return false;
  return true;
}
