import type {LucideIcon} from 'lucide-react-native';
import {memo, useDeferredValue, type ReactElement} from 'react';
import {View} from 'react-native';

interface Props {
  shape: LucideIcon;
  size: number;
  color: string;
}

/** An icon is several views, so a new screen shows its words first and keeps the icon's room. */
export const Icon = memo(({shape: Shape, size, color}: Props): ReactElement =>
  useDeferredValue(true, false) ? (
    <Shape size={size} color={color} />
  ) : (
    <View style={{width: size, height: size}} />
  ),
);
