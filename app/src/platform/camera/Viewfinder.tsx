import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import {
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import {AppState, StyleSheet, View} from 'react-native';
import {
  Camera,
  type CameraDevice,
  type CameraOutput,
} from 'react-native-vision-camera';
import {BottomBar} from '../../components/ui/BottomBar';
import {Button} from '../../components/ui/Button';
import {Problem} from '../../components/ui/Problem';
import {gutter, palette} from '../../constants/theme';

const CANNOT_START = 'The camera did not start. Go back and try again.';

interface Props {
  device: CameraDevice;
  output: CameraOutput;
  /** The main button, beside the torch. */
  renderAction(running: boolean): ReactElement;
  /** Drawn over the middle of the picture. */
  children: ReactNode;
}

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** The camera's picture and its buttons. It runs only in the foreground. */
export function Viewfinder({
  device,
  output,
  renderAction,
  children,
}: Props): ReactElement {
  const inForeground = useSyncExternalStore(
    onAppStateChange,
    () => AppState.currentState === 'active',
  );
  const [state, setState] = useState<'stopped' | 'running' | 'failed'>(
    'stopped',
  );
  const [lit, setLit] = useState(false);
  const running = state === 'running';
  // Android rejects even "off" from a camera that is closed or has no torch.
  const torchReady = running && device.hasTorch;
  const torchMode = lit ? 'on' : 'off';

  return (
    <>
      <View style={styles.picture}>
        <Camera
          device={device}
          outputs={[output]}
          isActive={inForeground}
          torchMode={torchReady ? torchMode : undefined}
          // Android's default surface cannot have views layered on it.
          implementationMode="compatible"
          enableNativeTapToFocusGesture
          enableNativeZoomGesture
          onStarted={() => setState('running')}
          onStopped={() => setState('stopped')}
          // A running camera also reports a torch request that was overtaken.
          onError={() => setState(now => (now === 'running' ? now : 'failed'))}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.overlay}>
          {state === 'failed' ? <Problem message={CANNOT_START} /> : children}
        </View>
      </View>
      <BottomBar>
        {device.hasTorch && (
          <Button
            stacked
            look="soft"
            label={lit ? 'Torch off' : 'Torch on'}
            icon={lit ? FlashlightOff : Flashlight}
            onPress={() => setLit(!lit)}
            style={styles.torch}
          />
        )}
        <View style={styles.action}>{renderAction(running)}</View>
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  picture: {flex: 1, justifyContent: 'center', backgroundColor: palette.tabBar},
  overlay: {padding: gutter, pointerEvents: 'none'},
  torch: {flex: 1},
  action: {flex: 2},
});
