import type {Finance, FinanceWarning} from '@wfs/domain';
import type {Question} from '../answers/answersApi';

export const FINANCE: Question = {
  request: {path: '/finance', expects: 'warnings'},
  under: ['finance'],
};

export type WarningKind = FinanceWarning['kind'];

export type WarningRow =
  | FinanceWarning
  /** These count a kind's warnings: all, those folded away, and those that the server left out. */
  | {kind: 'heading' | 'folded' | 'unlisted'; id: WarningKind; count: number};

const KINDS: WarningKind[] = ['aging_receivable', 'low_stock'];

/** So that one long run of warnings does not bury what follows it. */
const SHOWN_FOLDED = 5;

export function warningRows(
  {warnings, warning_counts}: Finance,
  unfolded: readonly WarningKind[],
): WarningRow[] {
  return KINDS.flatMap(id => {
    const count = warning_counts[id];
    const sent = warnings.filter(warning => warning.kind === id);
    const shown = unfolded.includes(id) ? sent : sent.slice(0, SHOWN_FOLDED);
    const rows: WarningRow[] = [{kind: 'heading', id, count}, ...shown];
    if (shown.length < sent.length) {
      rows.push({kind: 'folded', id, count: sent.length - shown.length});
    } else if (sent.length < count) {
      rows.push({kind: 'unlisted', id, count: count - sent.length});
    }
    return rows;
  });
}
