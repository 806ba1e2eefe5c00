import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {Button} from './Button';
import {Sheet} from './Sheet';

interface Props {
  active: boolean;
  title: string;
  message: string;
  /** For text that is also stored elsewhere. */
  onDiscard?(): void;
}

/** Asks before a screen with typed text is closed, by whatever way. */
export function LeaveGuard({
  active,
  onDiscard,
  ...question
}: Props): ReactElement | null {
  const {dispatch} = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(active, ({data}) => setLeaving(data.action));

  function leave(action: NavigationAction): void {
    setLeaving(null);
    onDiscard?.();
    dispatch(action);
  }

  return (
    leaving && (
      <Sheet
        {...question}
        closeLabel="Keep editing"
        onClose={() => setLeaving(null)}>
        <Button look="danger" label="Discard" onPress={() => leave(leaving)} />
      </Sheet>
    )
  );
}
