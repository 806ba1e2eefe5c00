import {ORDER_STATUS_TONES, type OrderStatus} from '@wfs/domain';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, tones, touch} from '../../constants/theme';
import {AppText} from '../ui/AppText';
import {useOrderFields} from './useOrderFields';

const REASONS: Record<OrderStatus, string> = {
  preparing: 'The warehouse is preparing this order.',
  ready: 'This order is waiting to be dispatched.',
  dispatched: 'Locked: this order was dispatched.',
  delivered: 'Locked: this order was delivered.',
  partial: 'Locked: the customer took part of this order.',
  returned: 'Locked: the customer took none of this order.',
  cancelled: 'Locked: the office cancelled this order.',
};

/** Says why the lines cannot be marked. */
export function LockNotice({orderId}: {orderId: string}): ReactElement {
  const {status} = useOrderFields(orderId, 'status');
  const {ink, fill} =
    tones[status === 'cancelled' ? 'red' : ORDER_STATUS_TONES[status]];
  return (
    <View
      accessible
      aria-live="polite"
      style={[styles.notice, {backgroundColor: fill}]}>
      <Lock size={18} color={ink} />
      <AppText weight="medium" color={ink} style={styles.words}>
        {REASONS[status]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flex: 1,
    minHeight: touch.main,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    borderRadius: radii.card,
  },
  words: {flex: 1},
});
