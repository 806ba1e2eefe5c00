import {mayBeNotified, type NotificationKind} from '@wfs/domain';
import {useRef, useState, type ReactElement} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {Switch} from 'react-native-paper';
import {palette} from '../../constants/theme';
import {saveToggle} from '../../features/notifications/saveToggle';
import {useSession} from '../../hooks/useSession';
import {useDispatcher} from '../../store/hooks';
import {Fact} from '../ui/Fact';
import {KIND_FACES} from './kinds';

const TRACK = {true: palette.accent, false: palette.outline};

export function KindToggle({kind}: {kind: NotificationKind}): ReactElement {
  const dispatch = useDispatcher();
  const {user} = useSession();
  const [unsaved, setUnsaved] = useState<boolean | null>(null);
  const lastSave = useRef(Promise.resolve());
  const on = unsaved ?? user.push_prefs[kind];
  const {label, icon} = KIND_FACES[kind];

  async function choose(value: boolean): Promise<void> {
    setUnsaved(value);
    // One after another, so that the last choice is also the last to be saved.
    const save = lastSave.current.then(() => dispatch(saveToggle(kind, value)));
    lastSave.current = save;
    await save;
    if (lastSave.current === save) {
      setUnsaved(null);
    }
  }

  return (
    <Fact
      icon={icon}
      label={mayBeNotified(user, kind) ? undefined : 'Not part of your access'}
      value={label}>
      {/* Makes the whole row the target. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => choose(!on)}
        style={StyleSheet.absoluteFill}
      />
      <Switch
        aria-label={label}
        value={on}
        onValueChange={choose}
        trackColor={TRACK}
        thumbColor={palette.surface}
      />
    </Fact>
  );
}
