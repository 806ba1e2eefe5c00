import {isPage} from './answersApi';

const MOST_ROWS = 200;

/** At 3 bytes a character, still well under the 2 MB that Android can read back. */
const MOST_CHARACTERS = 400_000;

/** Stands in for the cursor of a list that was cut short. It is never sent. */
const CUT = 'cut';

const fits = (reply: object): boolean =>
  JSON.stringify(reply).length <= MOST_CHARACTERS;

/** As much of an answer as the phone keeps: the start of a list, or all or none of anything else. */
export function keptPart(pages: object[]): object | undefined {
  if (!pages.every(isPage)) {
    return pages.find(fits);
  }
  const all = pages.flatMap(page => page.items);
  let items = all.slice(0, MOST_ROWS);
  while (!fits(items)) {
    items = items.slice(0, items.length / 2);
  }
  if (items.length === all.length) {
    return {items, next: pages.at(-1)?.next};
  }
  return items.length > 0 ? {items, next: CUT} : undefined;
}
