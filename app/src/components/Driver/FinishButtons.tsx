import {ORDER_STATUS_LABELS, statusFromDelivery} from '@wfs/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  finishDelivery,
  markRestDelivered,
} from '../../features/delivery/finish';
import {selectUnmarked} from '../../features/delivery/selectors';
import {useDispatcher, useSelect} from '../../store/hooks';
import {countOf} from '../../utils/numbers';
import {Button} from '../ui/Button';

export function FinishButtons({orderId}: {orderId: string}): ReactElement {
  const dispatch = useDispatcher();
  const marks = Object.values(
    useSelect(state => state.deliveries.marks[orderId]) ?? {},
  );
  const unmarked = useSelect(state => selectUnmarked(state, orderId).length);
  const someNotTaken = marks.some(mark => mark.delivery_result === 'not_taken');

  return (
    <>
      <Button
        look="soft"
        label={someNotTaken ? 'Rest delivered' : 'All delivered'}
        disabled={unmarked === 0}
        onPress={() => dispatch(markRestDelivered(orderId))}
        style={styles.half}
      />
      <Button
        look="brand"
        label="Finish"
        note={
          unmarked > 0
            ? `${countOf(unmarked, 'line')} to mark`
            : `as ${ORDER_STATUS_LABELS[statusFromDelivery(marks)]}`
        }
        disabled={unmarked > 0}
        onPress={() => dispatch(finishDelivery(orderId))}
        style={styles.half}
      />
    </>
  );
}

const styles = StyleSheet.create({
  half: {flex: 1},
});
