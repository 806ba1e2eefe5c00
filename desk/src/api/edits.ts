export type Fields = Record<string, unknown>;
type Child = Fields & {id: string};

/** The lists that an update replaces whole. */
const CHILD_LISTS = ['lines', 'variants'];

const same = (a: unknown, b: unknown): boolean =>
  JSON.stringify(a) === JSON.stringify(b);

const childrenOf = (record: Fields, list: string): Child[] =>
  (record[list] ?? []) as Child[];

/**
 * The update that applies a form's edits, and nothing else, to the `current` record.
 * What a colleague changed since the form was `opened` therefore stays.
 */
export function editsOnly(
  opened: Fields,
  edited: Fields,
  current: Fields = {},
): Fields {
  return Object.fromEntries(
    Object.entries(edited)
      .filter(([name, value]) => !same(value, opened[name]))
      .map(([name, value]) => [
        name,
        CHILD_LISTS.includes(name)
          ? mergeChildren(
              childrenOf(opened, name),
              childrenOf(edited, name),
              childrenOf(current, name),
            )
          : value,
      ]),
  );
}

function mergeChildren(
  opened: Child[],
  edited: Child[],
  current: Child[],
): Child[] {
  const before = new Map(opened.map(child => [child.id, child]));
  const stored = new Set(current.map(child => child.id));
  const own = edited.flatMap(child => {
    const was = before.get(child.id);
    if (was && stored.has(child.id)) {
      return {id: child.id, ...editsOnly(was, child)};
    }
    // One that a colleague removed comes back only if it was edited here.
    return same(was, child) ? [] : child;
  });
  const known = new Set([...opened, ...edited].map(child => child.id));
  const others = current.filter(({id}) => !known.has(id));
  return [...own, ...others.map(({id}) => ({id}))];
}

/** A field of the update, such as `lines.2.quantity`, by the position that its line has in the form. */
export function fieldInForm(
  field: string,
  update: Fields,
  edited: Fields,
): string {
  return field.replace(
    /^(\w+)\.(\d+)(?=\.)/,
    (_path, list: string, position: string) => {
      const sent = childrenOf(update, list)[Number(position)];
      return `${list}.${childrenOf(edited, list).findIndex(({id}) => id === sent?.id)}`;
    },
  );
}
