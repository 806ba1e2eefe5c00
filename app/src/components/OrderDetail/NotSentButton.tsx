import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Write} from '../../features/outbox/writes';
import {SetAsideWrites} from '../Sync/SetAsideWrites';
import {Button} from '../ui/Button';
import {Sheet} from '../ui/Sheet';

export function NotSentButton({write}: {write: Write}): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <View style={styles.place}>
      <Button
        look="danger"
        label="Not sent"
        note="Tap to fix"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title="The server keeps failing"
          message="Later taps on this order wait behind this one."
          closeLabel="Later"
          onClose={() => setOpen(false)}>
          <SetAsideWrites writes={[write]} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: {flex: 1},
});
