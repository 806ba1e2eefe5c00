import {AGING_DAYS} from '@wfs/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {gutter, palette} from '../../constants/theme';
import type {WarningKind, WarningRow} from '../../features/finance/summary';
import {formatDay} from '../../utils/dates';
import {countOf, formatCount} from '../../utils/numbers';
import {RecordCard} from '../Answers/RecordCard';
import {LowStockCard} from '../Home/LowStockCard';
import {AppText} from '../ui/AppText';
import {Button} from '../ui/Button';
import {Pill} from '../ui/Pill';

const HEADINGS: Record<WarningKind, string> = {
  aging_receivable: `Overdue more than ${AGING_DAYS} days`,
  low_stock: 'Low stock',
};

interface Props {
  row: WarningRow;
  onUnfold(kind: WarningKind): void;
}

export function WarningItem({row, onUnfold}: Props): ReactElement {
  switch (row.kind) {
    case 'heading':
      return (
        <View style={styles.heading}>
          <AppText
            role="heading"
            aria-level={2}
            size="body"
            weight="semibold"
            style={styles.title}>
            {HEADINGS[row.id]}
          </AppText>
          {row.count > 0 ? (
            <Pill label={formatCount(row.count)} tone="red" />
          ) : (
            <Pill label="None" tone="green" />
          )}
        </View>
      );
    case 'aging_receivable':
      return (
        <RecordCard
          tone="orange"
          title={row.customer_name}
          note={`${countOf(row.days_overdue, 'day')} overdue · Due ${formatDay(row.due_date)}`}
          amount={row.amount}
        />
      );
    case 'low_stock':
      return <LowStockCard row={row} />;
    case 'folded':
      return (
        <Button
          small
          look="link"
          label={`Show ${row.count} more`}
          onPress={() => onUnfold(row.id)}
          style={styles.foot}
        />
      );
    case 'unlisted':
      return (
        <AppText centered color={palette.inkMuted} style={styles.foot}>
          {`And ${formatCount(row.count)} more, which the office can list.`}
        </AppText>
      );
  }
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: gutter,
    paddingVertical: 8,
  },
  title: {flexShrink: 1},
  foot: {marginHorizontal: gutter},
});
