import {useNavigation} from '@react-navigation/native';
import {PURCHASE_STATUS_LABELS, type PurchaseOrder} from '@wfs/domain';
import type {ReactElement} from 'react';
import {RecordCard} from '../Answers/RecordCard';
import {AppText} from '../ui/AppText';
import {expectedOn, PURCHASE_TONES, sizeOf} from './purchaseFacts';

export function PurchaseCard({row}: {row: PurchaseOrder}): ReactElement {
  const {navigate} = useNavigation();
  return (
    <RecordCard
      tone={PURCHASE_TONES[row.status]}
      title={row.supplier}
      pill={PURCHASE_STATUS_LABELS[row.status]}
      note={sizeOf(row)}
      onPress={() => navigate('Purchase', {id: row.id})}>
      <AppText weight="medium">{expectedOn(row)}</AppText>
    </RecordCard>
  );
}
