import Keyboard from 'lucide-react-native/icons/keyboard';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {CameraDevice} from 'react-native-vision-camera';
import {Button} from '../../components/ui/Button';
import {gutter, palette, radii} from '../../constants/theme';
import {useCodeOutput} from './useCodeOutput';
import {useNewCodes} from './useNewCodes';
import {Viewfinder} from './Viewfinder';

interface Props {
  device: CameraDevice;
  onCode(code: string): void;
  onType(): void;
}

export function CodeReader({device, onCode, onType}: Props): ReactElement {
  const output = useCodeOutput(useNewCodes(onCode));
  return (
    <Viewfinder
      device={device}
      output={output}
      renderAction={() => (
        <Button label="Type the code" icon={Keyboard} onPress={onType} />
      )}>
      <View style={styles.aim} />
    </Viewfinder>
  );
}

const styles = StyleSheet.create({
  aim: {
    height: 160,
    marginHorizontal: gutter,
    borderWidth: 3,
    borderRadius: radii.card,
    borderColor: palette.brand,
  },
});
