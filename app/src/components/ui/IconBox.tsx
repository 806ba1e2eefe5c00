import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {tones, type Tone} from '../../constants/theme';
import {Icon} from './Icon';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconBox({
  icon,
  tone = 'indigo',
  size = 30,
}: Props): ReactElement {
  const {ink, fill} = tones[tone];
  return (
    <View
      style={[
        styles.box,
        {
          width: size,
          height: size,
          borderRadius: size * 0.28,
          backgroundColor: fill,
        },
      ]}>
      <Icon shape={icon} size={Math.round(size * 0.54)} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {alignItems: 'center', justifyContent: 'center'},
});
