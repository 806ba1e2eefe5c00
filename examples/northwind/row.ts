import Big from 'big.js';

export type DateOrder = 'month first' | 'day first' | 'unknown';

export function columnKey(name: string): string {
  return name.toLowerCase().replace(/[\s_]/g, '');
}

/** A CSV row. A cell that cannot be read throws an error that says where it is. */
export class Row {
  constructor(
    private readonly cells: Record<string, string>,
    private readonly place: string,
    private readonly dateOrder: DateOrder,
  ) {}

  fail(column: string, problem: string): never {
    throw new Error(`${this.place}: ${column} ${problem}`);
  }

  text(column: string): string {
    const cell =
      this.cells[columnKey(column)] ?? this.fail(column, 'is not a column');
    // SQL Server's exports spell an empty cell this way.
    return cell === 'NULL' ? '' : cell.replace(/[\s\0]+/g, ' ').trim();
  }

  filled(column: string): string {
    return this.text(column) || this.fail(column, 'is empty');
  }

  /** One spelling of an ID, however an export writes it. */
  key(column: string): string {
    return this.filled(column)
      .toUpperCase()
      .replace(/^0*(\d+)(\.0+)?$/, '$1');
  }

  /** `9,80` is 9.80. SQL Server writes a discount of 5% as `5.0000001E-2`. */
  decimal(column: string): Big {
    const cell = this.filled(column);
    if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(cell)) {
      const readings = [cell.replace(/\D/, ''), `${cell.replace(',', '.')}0`];
      this.fail(column, `is "${cell}". Write ${readings.join(' or ')}`);
    }
    return /^\d*[.,]?\d+(e[-+]?\d\d?)?$/i.test(cell)
      ? new Big(cell.replace(',', '.'))
      : this.fail(column, `is "${cell}", not a number such as 1200.50`);
  }

  integer(column: string): number {
    const value = this.decimal(column).toNumber();
    return Number.isInteger(value)
      ? value
      : this.fail(column, `is "${this.text(column)}", not a whole number`);
  }

  /** Drops any time, and gives YYYY-MM-DD. */
  day(column: string): string {
    const cell = this.filled(column);
    const [, first, mark, second, year] =
      /^(\d\d?)([./])(\d\d?)\2(\d{4})\b/.exec(cell) ?? [];
    const order = mark === '.' ? 'day first' : this.dateOrder;
    if (year && order === 'unknown' && Number(first) !== Number(second)) {
      this.fail(
        column,
        `is "${cell}", and the file does not show whether day or month comes first. Write YYYY-MM-DD`,
      );
    }
    const parts =
      order === 'day first' ? [year, second, first] : [year, first, second];
    const day = (year ? parts.join('-') : cell.replace(/[ T].*/, '')).replace(
      /\b\d\b/g,
      '0$&',
    );
    return new Date(day).toJSON()?.slice(0, 10) === day
      ? day
      : this.fail(column, `is "${cell}", not a date such as 1998-04-27`);
  }
}
