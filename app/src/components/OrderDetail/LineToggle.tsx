import {
  createContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {palette, tones} from '../../constants/theme';
import {selectShownLine} from '../../features/orders/shownOrder';
import {useSelect} from '../../store/hooks';

export const Ticked = createContext(false);

/** As on a phone. A browser waits, and may still be painting the press when the finger lifts. */
const PRESS_AT_ONCE = {delayPressIn: 0};

interface Props {
  orderId: string;
  lineId: string;
  label: string;
  disabled: boolean;
  onTap(lineId: string): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * A row's colour and tick, which need no layout. It reads its own tap from the store
 * before the screen hears of it, so the words and counts follow a frame later.
 */
export function LineToggle({
  orderId,
  lineId,
  label,
  disabled,
  onTap,
  style,
  children,
}: Props): ReactElement {
  const ready = useSelect(
    state => selectShownLine(state, orderId, lineId)?.ready === true,
  );
  // An object, so that a press always redraws, also one by a screen reader.
  const [finger, setFinger] = useState({down: false});
  const lift = (): void => setFinger({down: false});
  return (
    <Pressable
      {...PRESS_AT_ONCE}
      role="checkbox"
      aria-checked={ready}
      aria-label={label}
      disabled={disabled}
      onPressIn={() => setFinger({down: true})}
      // Later, so that a tap redraws once and not twice.
      onPressOut={() => setTimeout(lift, 0)}
      onPress={() => {
        onTap(lineId);
        lift();
      }}
      style={[
        ready ? styles.ready : styles.unready,
        style,
        finger.down && styles.pressed,
      ]}>
      <Ticked value={ready}>{children}</Ticked>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  unready: {backgroundColor: palette.surface},
  ready: {backgroundColor: tones.green.fill},
  pressed: {backgroundColor: palette.pressed},
});
