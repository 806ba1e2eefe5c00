import {formatMoney} from '@wfs/domain';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {palette, type Tone} from '../../constants/theme';
import {useSession} from '../../hooks/useSession';
import {AppText} from '../ui/AppText';
import {Pill} from '../ui/Pill';
import {Spread} from '../ui/Spread';
import {StripedCard} from '../ui/StripedCard';

interface Props {
  tone: Tone;
  title: string;
  pill?: string;
  note: string;
  amount?: string;
  onPress?(): void;
  /** Stands between the title and the note. */
  children?: ReactNode;
}

/** One record of a plain list. */
export function RecordCard({
  tone,
  title,
  pill,
  note,
  amount,
  onPress,
  children,
}: Props): ReactElement {
  const {currency} = useSession().company;
  return (
    <StripedCard tone={tone} onPress={onPress}>
      <Spread>
        <AppText size="body" weight="semibold" style={styles.fitted}>
          {title}
        </AppText>
        {pill ? <Pill label={pill} tone={tone} /> : null}
      </Spread>
      {children}
      <Spread>
        <AppText size="caption" color={palette.inkMuted} style={styles.fitted}>
          {note}
        </AppText>
        {amount ? (
          <AppText weight="semibold" color={palette.accent}>
            {formatMoney(amount, currency)}
          </AppText>
        ) : null}
      </Spread>
    </StripedCard>
  );
}

const styles = StyleSheet.create({
  fitted: {maxWidth: '100%'},
});
