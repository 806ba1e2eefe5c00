import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {parse} from 'csv-parse/sync';
import {columnKey, Row, type DateOrder} from './row';

/** A date such as 3/27/1998 shows how to read 4/2/1998. */
function dateOrderOf(text: string): DateOrder {
  const monthFirst = /\b\d\d?\/(1[3-9]|[23]\d)\/\d{4}/.test(text);
  const dayFirst = /\b(1[3-9]|[23]\d)\/\d\d?\/\d{4}/.test(text);
  if (monthFirst === dayFirst) {
    return 'unknown';
  }
  return monthFirst ? 'month first' : 'day first';
}

export function readTable(folder: string, file: string): Row[] {
  try {
    const text = new TextDecoder('utf-8', {fatal: true})
      .decode(readFileSync(join(folder, file)))
      .normalize();
    const lines = text.split(/\r\n?|\n/);
    const dateOrder = dateOrderOf(text);
    // Every table has an ID column, which tells its header from a title above it.
    const header = lines.find(line => /ID"?\s*([,;\t|]|$)/i.test(line));
    if (!header) {
      throw new Error('there is no header row');
    }
    return parse<Row, Record<string, string>>(lines.join('\n'), {
      from_line: lines.indexOf(header) + 1,
      delimiter: header.match(/[,;\t|]/)?.[0],
      trim: true,
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      columns: names => names.map(columnKey),
      on_record: (cells, at) =>
        new Row(cells, `${file}, line ${at.lines}`, dateOrder),
    });
  } catch (error) {
    throw new Error(`${file}: ${(error as Error).message}`);
  }
}

/** Pairs each parent with the rows that refer to it by `column`. A repeated or unknown key throws. */
export function pair(
  parents: Row[],
  children: Row[],
  column: string,
): [Row, Row[]][] {
  const families = new Map<string, [Row, Row[]]>();
  for (const parent of parents) {
    const key = parent.key(column);
    if (families.has(key)) {
      parent.fail(column, `${key} appears twice`);
    }
    families.set(key, [parent, []]);
  }
  for (const child of children) {
    const key = child.key(column);
    const [, siblings] =
      families.get(key) ?? child.fail(column, `${key} is unknown`);
    siblings.push(child);
  }
  return [...families.values()];
}
