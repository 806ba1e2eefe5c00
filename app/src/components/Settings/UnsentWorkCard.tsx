import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  selectSetAside,
  selectUnsentCount,
} from '../../features/outbox/selectors';
import {useSelect} from '../../store/hooks';
import {countOf} from '../../utils/numbers';
import {SetAsideWrites} from '../Sync/SetAsideWrites';
import {Card} from '../ui/Card';
import {Fact} from '../ui/Fact';
import {Problem} from '../ui/Problem';

export function UnsentWorkCard(): ReactElement {
  const unsent = useSelect(selectUnsentCount);
  const setAside = useSelect(selectSetAside);
  const readWhole = useSelect(state => state.outbox.readWhole);

  return (
    <Card title="Your work" icon={CloudUpload}>
      {unsent > 0 && (
        <Fact
          icon={Clock}
          tone="amber"
          value={`${countOf(unsent, 'change')} waiting to be sent`}
        />
      )}
      {unsent === 0 && readWhole && (
        <Fact
          icon={CircleCheck}
          tone="green"
          value="Nothing is waiting to be sent"
        />
      )}
      {(setAside.length > 0 || !readWhole) && (
        <View style={styles.problems}>
          {!readWhole && (
            <Problem message="Some unsent work on this phone could not be read. It has been left untouched. Restart the app, and check your last orders and counts." />
          )}
          <SetAsideWrites writes={setAside} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  problems: {gap: 12, padding: 12},
});
