/** How FlashList places a row. */
const ROW = '[style*="position: absolute"][style*="top:"]';

/** Rows move around the focused one, which would lose the focus if it moved itself. */
function sortRows(list: Element): void {
  const rows = [...list.querySelectorAll<HTMLElement>(`:scope > ${ROW}`)].sort(
    (a, b) => a.offsetTop - b.offsetTop,
  );
  const fixed = Math.max(
    0,
    rows.findIndex(row => row.contains(document.activeElement)),
  );
  rows[fixed]?.before(...rows.slice(0, fixed));
  rows[fixed]?.after(...rows.slice(fixed + 1));
}

/** A list reuses its rows as it scrolls, which leaves them out of order for the Tab key. */
export function keepTabOrder(): void {
  document.addEventListener(
    'keydown',
    ({key}) => {
      if (key === 'Tab') {
        const lists = [...document.querySelectorAll(ROW)].flatMap(
          row => row.parentElement ?? [],
        );
        new Set(lists).forEach(sortRows);
      }
    },
    {capture: true},
  );
}
