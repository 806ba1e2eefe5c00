import type {ReactElement, ReactNode} from 'react';
import {Modal} from 'react-native';
import {Screen} from '../../components/ui/Screen';
import {TopBar} from '../../components/ui/TopBar';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A page over the whole app. It shows while it is mounted. */
export function CameraPage({title, onClose, children}: Props): ReactElement {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}>
      <Screen>
        <TopBar title={title} onBack={onClose} />
        {children}
      </Screen>
    </Modal>
  );
}
