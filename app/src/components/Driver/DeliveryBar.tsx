import {useNavigation} from '@react-navigation/native';
import {deliveryRefusal, type Refusal} from '@wfs/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {tones, type Tone} from '../../constants/theme';
import {selectUnsentResult} from '../../features/delivery/selectors';
import {useSession} from '../../hooks/useSession';
import {toTab} from '../../navigation/toTab';
import {useSelect} from '../../store/hooks';
import {NotSentButton} from '../OrderDetail/NotSentButton';
import {useOrderFields} from '../OrderDetail/useOrderFields';
import {AppText} from '../ui/AppText';
import {BottomBar} from '../ui/BottomBar';
import {Button} from '../ui/Button';
import {FinishButtons} from './FinishButtons';

function Outcome({tone, text}: {tone: Tone; text: string}): ReactElement {
  return (
    <AppText
      centered
      aria-live="polite"
      weight="semibold"
      color={tones[tone].ink}
      style={styles.half}>
      {text}
    </AppText>
  );
}

/** Words take Finish's place, so a double tap reaches nothing. */
export function DeliveryBar({orderId}: {orderId: string}): ReactElement {
  const navigation = useNavigation();
  const closed = deliveryRefusal(
    useOrderFields(orderId, 'status', 'driver_id'),
    useSession().user,
  );
  const unsent = useSelect(state => selectUnsentResult(state, orderId));

  function outcome({code, message}: Refusal): ReactElement {
    if (unsent) {
      return unsent.set_aside ? (
        <NotSentButton write={unsent} />
      ) : (
        <Outcome tone="amber" text="Waiting to send" />
      );
    }
    return code === 'finished' ? (
      <Outcome tone="green" text="The office has the result" />
    ) : (
      <Outcome tone="red" text={message} />
    );
  }

  return (
    <BottomBar>
      {closed ? (
        <>
          <Button
            label="Done"
            onPress={() => navigation.dispatch(toTab({screen: 'Driver'}))}
            style={styles.half}
          />
          {outcome(closed)}
        </>
      ) : (
        <FinishButtons orderId={orderId} />
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  half: {flex: 1},
});
