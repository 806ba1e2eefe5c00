import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {discardWrite, retryWrite} from '../../features/outbox/setAside';
import type {Write} from '../../features/outbox/writes';
import {useDispatcher} from '../../store/hooks';
import {Button} from '../ui/Button';
import {Problem} from '../ui/Problem';

/** Writes that the server kept failing on, each with Retry and Discard. */
export function SetAsideWrites({writes}: {writes: Write[]}): ReactElement[] {
  const dispatch = useDispatcher();
  return writes.map(write => (
    <View key={write.client_id} style={styles.write}>
      <Problem message={write.label} />
      <View style={styles.choices}>
        <Button
          small
          label="Retry"
          onPress={() => dispatch(retryWrite(write))}
          style={styles.choice}
        />
        <Button
          small
          look="danger"
          label="Discard"
          onPress={() => dispatch(discardWrite(write))}
          style={styles.choice}
        />
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  write: {gap: 8},
  choices: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  choice: {flexGrow: 1},
});
