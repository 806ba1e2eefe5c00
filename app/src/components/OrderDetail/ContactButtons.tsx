import type {Customer} from '@wfs/domain';
import Copy from 'lucide-react-native/icons/copy';
import {useMemo, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSession} from '../../hooks/useSession';
import {useCramped} from '../../hooks/useTextScale';
import {openLink} from '../../platform/links';
import {Button} from '../ui/Button';
import {Sheet} from '../ui/Sheet';
import {
  contactActions,
  type ContactAction,
  type ContactTarget,
} from './contactActions';
import {copyAndTell} from './copyAndTell';

export function ContactButtons({customer}: {customer: Customer}): ReactElement {
  const {country} = useSession().company;
  const cramped = useCramped();
  const actions = useMemo(
    () => contactActions(customer, country),
    [customer, country],
  );
  const [choosing, setChoosing] = useState<ContactAction | null>(null);
  const [unopened, setUnopened] = useState<ContactTarget | null>(null);

  function open(target: ContactTarget): void {
    setChoosing(null);
    openLink(target.url).catch(() => setUnopened(target));
  }

  function copy(target: ContactTarget): void {
    setUnopened(null);
    copyAndTell(target.plain);
  }

  return (
    <View>
      <View style={[styles.buttons, !cramped && styles.abreast]}>
        {actions.map(action => {
          const [first, second] = action.targets;
          return (
            <Button
              key={action.label}
              look="raised"
              stacked={!cramped}
              label={action.label}
              // The reason takes the icon's place, so the height is the same.
              icon={first && action.icon}
              note={first ? null : action.whyNot}
              disabled={!first}
              onPress={() =>
                first && (second ? setChoosing(action) : open(first))
              }
              onLongPress={() =>
                copyAndTell(
                  action.targets.map(target => target.plain).join(', '),
                )
              }
              style={!cramped && styles.share}
            />
          );
        })}
      </View>
      {choosing && (
        <Sheet title="Which number?" onClose={() => setChoosing(null)}>
          {choosing.targets.map(target => (
            <Button
              key={target.url}
              look="soft"
              icon={choosing.icon}
              label={target.label}
              onPress={() => open(target)}
            />
          ))}
        </Sheet>
      )}
      {unopened && (
        <Sheet
          title="No app could open this"
          message={unopened.plain}
          onClose={() => setUnopened(null)}>
          <Button icon={Copy} label="Copy" onPress={() => copy(unopened)} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {gap: 6},
  abreast: {flexDirection: 'row'},
  share: {flex: 1},
});
