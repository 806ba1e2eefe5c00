import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {selectCanMark} from '../../features/orders/taps';
import {selectWritesTo} from '../../features/outbox/selectors';
import {useCan} from '../../hooks/useSession';
import {PINNED_TEXT_SCALE, TextScaleLimit} from '../../hooks/useTextScale';
import {useSelect} from '../../store/hooks';
import {BottomBar} from '../ui/BottomBar';
import {DispatchButton} from './DispatchButton';
import {LockNotice} from './LockNotice';
import {NotSentButton} from './NotSentButton';
import {PrepareButtons} from './PrepareButtons';

/** Below this width, three labels fit only at their designed size. */
const NARROW = 380;

/** Each action has a place of its own, so a double tap can never reach another. */
export function ActionBar({orderId}: {orderId: string}): ReactElement {
  const canMark = useSelect(state => selectCanMark(state, orderId));
  const setAside = useSelect(state =>
    selectWritesTo(state, orderId).find(write => write.set_aside),
  );
  const canDispatch = useCan('dispatch');
  const {width} = useWindowDimensions();

  return (
    <BottomBar>
      <TextScaleLimit value={width < NARROW ? 1 : PINNED_TEXT_SCALE}>
        {canMark ? (
          <PrepareButtons orderId={orderId} />
        ) : (
          <LockNotice orderId={orderId} />
        )}
        {setAside ? (
          <NotSentButton write={setAside} />
        ) : (
          canMark && canDispatch && <DispatchButton orderId={orderId} />
        )}
      </TextScaleLimit>
    </BottomBar>
  );
}
