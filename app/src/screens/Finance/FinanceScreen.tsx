import type {Finance} from '@wfs/domain';
import {useCallback, useMemo, useState, type ReactElement} from 'react';
import {AnswerBanner} from '../../components/Answers/AnswerBanner';
import {Unanswered} from '../../components/Answers/Unanswered';
import {useAnswer} from '../../components/Answers/useAnswer';
import {FinanceTiles} from '../../components/Finance/FinanceTiles';
import {TopProducts} from '../../components/Finance/TopProducts';
import {WarningItem} from '../../components/Finance/WarningItem';
import {List} from '../../components/ui/List';
import {Screen} from '../../components/ui/Screen';
import {TopBar} from '../../components/ui/TopBar';
import {
  FINANCE,
  warningRows,
  type WarningKind,
  type WarningRow,
} from '../../features/finance/summary';

const keyOf = (row: WarningRow): string => `${row.kind} ${row.id}`;
const kindOf = (row: WarningRow): string => row.kind;

export function FinanceScreen(): ReactElement {
  const answer = useAnswer<Finance>(FINANCE);
  const finance = answer.pages?.[0];
  const [unfolded, setUnfolded] = useState<WarningKind[]>([]);
  const rows = useMemo(
    () => finance && warningRows(finance, unfolded),
    [finance, unfolded],
  );
  const drawRow = useCallback(
    ({item}: {item: WarningRow}) => (
      <WarningItem
        row={item}
        onUnfold={kind => setUnfolded(kinds => [...kinds, kind])}
      />
    ),
    [],
  );

  return (
    <Screen>
      <TopBar title="Finance" />
      <AnswerBanner answer={answer} />
      <List
        data={rows}
        renderItem={drawRow}
        keyExtractor={keyOf}
        getItemType={kindOf}
        ListHeaderComponent={finance && <FinanceTiles finance={finance} />}
        ListEmptyComponent={<Unanswered answer={answer} />}
        ListFooterComponent={
          finance && <TopProducts products={finance.top_products} />
        }
        refreshing={answer.refreshing}
        onRefresh={answer.onRefresh}
      />
    </Screen>
  );
}
