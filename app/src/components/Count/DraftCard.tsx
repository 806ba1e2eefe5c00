import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {tones} from '../../constants/theme';
import type {CountDraft} from '../../features/counts/countsSlice';
import {AppText} from '../ui/AppText';
import {StripedCard} from '../ui/StripedCard';

export function DraftCard({draft}: {draft: CountDraft}): ReactElement {
  const {navigate} = useNavigation();
  return (
    <StripedCard
      tone="amber"
      onPress={() => navigate('Counter', {id: draft.product_id})}>
      <AppText size="body" weight="semibold">
        {draft.name}
      </AppText>
      <AppText color={tones.amber.ink}>
        You began this count. Open it to go on.
      </AppText>
    </StripedCard>
  );
}
