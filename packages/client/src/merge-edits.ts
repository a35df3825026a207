export interface MergeRule<Value> {
  /** What makes two values the same, where that is not their JSON. */
  identify?: (value: Value) => unknown;
  /** Joins two changes that need not exclude each other, such as additions to a list. */
  combine?: (base: Value, mine: Value, theirs: Value) => Value;
}

export interface MergedEdits<Values> {
  /** Theirs with my changes laid over it, those that clash included. */
  values: Values;
  /** Where `values` differs from theirs: all that needs saving. */
  changed: (keyof Values)[];
  /** Where we both made a change, and not the same one. */
  clashes: (keyof Values)[];
}

// Text is trimmed when it is saved.
const asSaved = (value: unknown): unknown => (typeof value === 'string' ? value.trim() : value);

/** A three-way merge, field by field. `base` is what my edit started from, and `theirs` what is stored now. */
export function mergeEdits<Values extends object>(
  { base, mine, theirs }: Record<'base' | 'mine' | 'theirs', Values>,
  rules: { [Name in keyof Values]-?: MergeRule<Values[Name]> },
): MergedEdits<Values> {
  const merged: MergedEdits<Values> = { values: { ...theirs }, changed: [], clashes: [] };
  for (const name of Object.keys(rules) as (keyof Values)[]) {
    const { identify = asSaved, combine }: MergeRule<Values[keyof Values]> = rules[name];
    const differ = (a: Values, b: Values): boolean =>
      JSON.stringify(identify(a[name])) !== JSON.stringify(identify(b[name]));
    if (!differ(mine, base)) continue;
    const isChangedByBoth = differ(theirs, base);
    merged.values[name] =
      isChangedByBoth && combine ? combine(base[name], mine[name], theirs[name]) : mine[name];
    if (!differ(merged.values, theirs)) continue;
    merged.changed.push(name);
    if (isChangedByBoth && !combine) merged.clashes.push(name);
  }
  return merged;
}

/** The rule for an ordered list: my order, less what they removed, and then what they added. */
export function listRule<Item>(keyOf: (item: Item) => string): MergeRule<Item[]> {
  const isIn = (list: Item[], item: Item): boolean => list.some((other) => keyOf(other) === keyOf(item));
  return {
    identify: (items) => items.map(keyOf),
    combine: (base, mine, theirs) => [
      ...mine.filter((item) => isIn(theirs, item) || !isIn(base, item)),
      ...theirs.filter((item) => !isIn(base, item) && !isIn(mine, item)),
    ],
  };
}
