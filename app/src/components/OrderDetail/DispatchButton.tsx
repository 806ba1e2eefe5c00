import type {Order} from '@wfs/domain';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {palette} from '../../constants/theme';
import {
  dispatchOrder,
  selectDispatchBlocker,
  selectDispatchWarning,
} from '../../features/orders/dispatchOrder';
import {useDispatcher, useSelect} from '../../store/hooks';
import {AppText} from '../ui/AppText';
import {Button} from '../ui/Button';
import {Sheet} from '../ui/Sheet';
import {useOrderFields} from './useOrderFields';

type Seen = Pick<Order, 'id' | 'number' | 'version'>;

/** Holds Dispatch's place until every line is ready. */
export function DispatchButton({orderId}: {orderId: string}): ReactElement {
  const dispatch = useDispatcher();
  const order = useOrderFields(
    orderId,
    'id',
    'number',
    'version',
    'line_count',
    'ready_count',
  );
  const blocker = useSelect(state => selectDispatchBlocker(state, orderId));
  const warning = useSelect(state => selectDispatchWarning(state, orderId));
  const [asking, setAsking] = useState<Seen | null>(null);
  const [busy, setBusy] = useState(false);
  const toPick = order.line_count - order.ready_count;

  async function send(seen: Seen): Promise<void> {
    setAsking(null);
    setBusy(true);
    await dispatch(dispatchOrder(seen));
    setBusy(false);
  }

  return (
    <View style={styles.place}>
      {toPick > 0 ? (
        <AppText
          centered
          weight="medium"
          color={palette.inkMuted}>{`${toPick} to pick`}</AppText>
      ) : (
        <Button
          look="brand"
          label="Dispatch"
          note={blocker}
          disabled={blocker !== null}
          busy={busy}
          onPress={() => (warning ? setAsking(order) : send(order))}
        />
      )}
      {asking && (
        <Sheet
          title="Before it leaves"
          message={warning}
          onClose={() => setAsking(null)}>
          <Button
            look="brand"
            label="Dispatch anyway"
            onPress={() => send(asking)}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: {flex: 1},
});
