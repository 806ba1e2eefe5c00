import {useNavigation} from '@react-navigation/native';
import {variantLabel, type LowStockRow} from '@wfs/domain';
import type {ReactElement} from 'react';
import {useCan} from '../../hooks/useSession';
import {toTab} from '../../navigation/toTab';
import {formatCount} from '../../utils/numbers';
import {RecordCard} from '../Answers/RecordCard';
import {AppText} from '../ui/AppText';

const left = ({stock}: {stock: number}): string => `${formatCount(stock)} left`;

export function LowStockCard({row}: {row: LowStockRow}): ReactElement {
  const {dispatch} = useNavigation();
  const lookUp = (): void =>
    dispatch(toTab({screen: 'Lookup', params: {productId: row.id}}));
  return (
    <RecordCard
      tone="red"
      title={row.name}
      pill={row.variants.length > 0 ? undefined : left(row)}
      note={`${row.sku} · Minimum ${formatCount(row.min_stock)}`}
      onPress={useCan('lookup') ? lookUp : undefined}>
      {row.variants.map(variant => (
        <AppText key={variant.id} weight="medium">
          {`${variantLabel(variant.attributes)}: ${left(variant)}`}
        </AppText>
      ))}
    </RecordCard>
  );
}
