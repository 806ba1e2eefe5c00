import {formatMoney} from '@wfs/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {palette, radii} from '../../constants/theme';
import {selectOrderedLines} from '../../features/orders/rowOrder';
import {useSession} from '../../hooks/useSession';
import {useSelect} from '../../store/hooks';
import {countOf} from '../../utils/numbers';
import {AppText} from '../ui/AppText';
import {Card} from '../ui/Card';
import {Fact} from '../ui/Fact';
import {Spread} from '../ui/Spread';
import {useOrderFields} from './useOrderFields';

/** The rows are list items, so the card around them comes as a head and a foot. */
export function LinesHead({orderId}: {orderId: string}): ReactElement {
  const lines = useSelect(state => selectOrderedLines(state, orderId));
  const units = lines.reduce((sum, line) => sum + line.quantity, 0);
  const title = `${countOf(lines.length, 'line')} · ${countOf(units, 'unit')}`;
  return <Card title={title} icon={ListChecks} style={styles.head} />;
}

export function LinesFoot({orderId}: {orderId: string}): ReactElement {
  const {total} = useOrderFields(orderId, 'total');
  const {currency} = useSession().company;
  return (
    <View style={styles.foot}>
      <Spread>
        <AppText size="body" weight="semibold">
          Total
        </AppText>
        <AppText size="lead" weight="bold" color={palette.accent}>
          {formatMoney(total, currency)}
        </AppText>
      </Spread>
    </View>
  );
}

export function NothingRemaining(): ReactElement {
  return (
    <View style={styles.sides}>
      <Fact icon={CircleCheck} tone="green" value="Nothing is left to pick." />
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  sides: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.surface,
  },
  foot: {
    padding: 12,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    backgroundColor: palette.surfaceTint,
  },
});
