import {
  createContext,
  useReducer,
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
  const [, readAgain] = useReducer((taps: number) => taps + 1, 0);
  return (
    <Pressable
      role="checkbox"
      aria-checked={ready}
      aria-label={label}
      disabled={disabled}
      onPress={() => {
        onTap(lineId);
        readAgain();
      }}
      style={({pressed}) => [
        ready ? styles.ready : styles.unready,
        style,
        pressed && styles.pressed,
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
