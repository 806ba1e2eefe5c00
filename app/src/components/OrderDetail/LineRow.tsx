import {variantLabel, type OrderLine} from '@wfs/domain';
import X from 'lucide-react-native/icons/x';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {palette, tones, touch} from '../../constants/theme';
import {selectLineState} from '../../features/orders/lineState';
import {putBackDismissed} from '../../features/orders/memosSlice';
import type {Row} from '../../features/orders/rowOrder';
import {useDispatcher, useSelect} from '../../store/hooks';
import {IconButton} from '../ui/IconButton';
import {LineFace} from './LineFace';
import {LineMark} from './LineMark';
import {lineRemark, type Remark} from './lineRemark';
import {LineToggle} from './LineToggle';

const PUT_BACK: Remark = {tone: 'red', text: 'Removed: put back'};
const REMOVED: Remark = {tone: 'grey', text: 'Removed by the office'};

interface Props {
  orderId: string;
  row: Row;
  onTap(lineId: string): void;
}

function spokenName(line: OrderLine, remark: Remark): string {
  return [
    `${line.quantity} × ${line.name}`,
    variantLabel(line.attributes),
    line.sku,
    remark.text,
  ]
    .filter(Boolean)
    .join(', ');
}

/** Reads its own line from the store, so a tap redraws this row and no other. */
export const LineRow = memo(({orderId, row, onTap}: Props): ReactElement => {
  const dispatch = useDispatcher();
  const lineId = row.line.id;
  const state = useSelect(
    app => selectLineState(app, orderId, lineId),
    shallowEqual,
  );
  const {line, putBack, canMark, edit} = state;

  if (!line) {
    return (
      <View style={[styles.line, putBack ? styles.alarming : styles.gone]}>
        <LineFace
          struck
          line={putBack ?? row.line}
          position={null}
          remark={putBack ? PUT_BACK : REMOVED}>
          <View style={styles.slot}>
            {putBack && (
              <IconButton
                framed
                label={`Dismiss ${putBack.name}`}
                icon={X}
                onPress={() => dispatch(putBackDismissed({orderId, lineId}))}
              />
            )}
          </View>
        </LineFace>
      </View>
    );
  }

  const remark = lineRemark(line, state);
  const notTaken = line.delivery_result === 'not_taken';
  return (
    <LineToggle
      orderId={orderId}
      lineId={lineId}
      label={spokenName(line, remark)}
      disabled={!canMark}
      onTap={onTap}
      style={[styles.line, edit && styles.edited, notTaken && styles.alarming]}>
      <LineFace line={line} position={row.position} remark={remark}>
        <LineMark crossed={notTaken} />
      </LineFace>
    </LineToggle>
  );
});

const styles = StyleSheet.create({
  line: {
    minHeight: touch.main,
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.hairline,
    userSelect: 'none',
  },
  edited: {backgroundColor: tones.orange.fill},
  alarming: {backgroundColor: tones.red.fill},
  gone: {backgroundColor: palette.surfaceTint},
  slot: {width: touch.min, height: touch.min},
});
