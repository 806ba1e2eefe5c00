import type {LineRev} from '@wfs/domain';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  prepareAll,
  selectUndoable,
  undoPrepareAll,
} from '../../features/orders/taps';
import {useDispatcher, useSelect} from '../../store/hooks';
import {Button} from '../ui/Button';
import {useOrderFields} from './useOrderFields';

export function PrepareButtons({orderId}: {orderId: string}): ReactElement {
  const dispatch = useDispatcher();
  const {status} = useOrderFields(orderId, 'status');
  const [prepared, setPrepared] = useState<LineRev[]>([]);
  const canUndo = useSelect(
    state => selectUndoable(state, orderId, prepared).length > 0,
  );

  return (
    <>
      <Button
        stacked
        look="soft"
        label="Undo"
        icon={Undo2}
        disabled={!canUndo}
        onPress={() => dispatch(undoPrepareAll(orderId, prepared))}
        style={styles.undo}
      />
      <Button
        label="Prepare all"
        disabled={status === 'ready'}
        onPress={() => setPrepared(dispatch(prepareAll(orderId)))}
        style={styles.prepare}
      />
    </>
  );
}

const styles = StyleSheet.create({
  undo: {width: 56},
  prepare: {flex: 1},
});
