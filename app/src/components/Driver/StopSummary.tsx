import {useNavigation} from '@react-navigation/native';
import {destinationOf} from '@wfs/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {gutter, palette} from '../../constants/theme';
import {useSelect} from '../../store/hooks';
import {useOrderFields} from '../OrderDetail/useOrderFields';
import {AppText} from '../ui/AppText';
import {Pill} from '../ui/Pill';
import {Problem} from '../ui/Problem';
import {Spread} from '../ui/Spread';
import {StripedCard} from '../ui/StripedCard';
import {PhotoPanel} from './PhotoPanel';

/** What stands above the lines, so that a long order does not bury it. */
export function StopSummary({orderId}: {orderId: string}): ReactElement {
  const {navigate} = useNavigation();
  const {customer, notes} = useOrderFields(orderId, 'customer', 'notes');
  const refusal = useSelect(
    state => state.deliveries.refused[orderId]?.message,
  );
  return (
    <View style={styles.summary}>
      <StripedCard
        tone="indigo"
        onPress={() => navigate('OrderDetail', {id: orderId})}>
        <Spread>
          <AppText weight="semibold" color={palette.accent}>
            Order detail
          </AppText>
          {notes.trim() ? <Pill label="Has notes" tone="orange" /> : null}
        </Spread>
        <AppText>{destinationOf(customer) ?? 'No address'}</AppText>
        <AppText size="caption" color={palette.inkMuted}>
          Call, WhatsApp and directions
        </AppText>
      </StripedCard>
      <View style={styles.inset}>
        <PhotoPanel orderId={orderId} />
        <Problem message={refusal} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {paddingTop: 12, paddingBottom: 8},
  inset: {gap: 8, paddingHorizontal: gutter},
});
