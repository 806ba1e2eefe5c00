import {PURCHASE_STATUS_LABELS} from '@wfs/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useSelect} from '../../store/hooks';
import {countOf} from '../../utils/numbers';
import {Button} from '../ui/Button';
import {showToast} from '../ui/Toasts';

interface Props {
  shortfall: number;
  /** Whether every typed quantity can be read. */
  valid: boolean;
  sending: boolean;
  onPropose(): void;
}

const askForQuantities = (): void =>
  showToast({
    level: 'info',
    title: 'Which lines are short?',
    detail: 'Enter what you received on each short line first.',
  });

export function ReceiptButtons({
  shortfall,
  valid,
  sending,
  onPropose,
}: Props): ReactElement {
  const offline = useSelect(state => !state.connection.reachable);
  const short = shortfall > 0;
  const blocker = offline ? 'No connection' : null;
  return (
    <>
      <Button
        look={short ? 'brand' : 'soft'}
        label={PURCHASE_STATUS_LABELS.short}
        note={blocker ?? (short ? `by ${countOf(shortfall, 'unit')}` : null)}
        disabled={offline || (sending && !short)}
        busy={sending && short}
        onPress={short || !valid ? onPropose : askForQuantities}
        style={styles.half}
      />
      <Button
        look="brand"
        label={PURCHASE_STATUS_LABELS.received}
        note={blocker ?? 'in full'}
        disabled={offline || short}
        busy={sending && !short}
        onPress={onPropose}
        style={styles.half}
      />
    </>
  );
}

const styles = StyleSheet.create({
  half: {flex: 1},
});
