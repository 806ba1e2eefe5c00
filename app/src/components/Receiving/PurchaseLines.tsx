import {variantLabel, type PurchaseLine} from '@wfs/domain';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {palette, tones, type Tone} from '../../constants/theme';
import {shortfallOf} from '../../features/receiving/receiptForm';
import {useTextScale} from '../../hooks/useTextScale';
import {formatCount} from '../../utils/numbers';
import {AppText} from '../ui/AppText';
import {Problem} from '../ui/Problem';
import {Spread} from '../ui/Spread';
import {StripedCard} from '../ui/StripedCard';
import {TextField, type bindField} from '../ui/TextField';

/** Room for six digits, and the least for a name beside them. */
const FIELD_WIDTH = 96;
const NAME_WIDTH = 140;

interface FaceProps {
  line: PurchaseLine;
  tone: Tone;
  shortfall: number;
  error?: string;
  /** The received quantity. */
  children: ReactNode;
}

const nameOf = ({name, attributes}: PurchaseLine): string =>
  [name, variantLabel(attributes)].filter(Boolean).join(', ');

function Face({
  line,
  tone,
  shortfall,
  error,
  children,
}: FaceProps): ReactElement {
  const scale = useTextScale();
  return (
    <StripedCard tone={shortfall > 0 ? 'orange' : tone}>
      <Spread>
        <View style={[styles.words, {flexBasis: NAME_WIDTH * scale}]}>
          <AppText size="body" weight="medium">
            {nameOf(line)}
          </AppText>
          <AppText size="caption" color={palette.inkMuted}>
            {line.sku}
          </AppText>
          <AppText weight="semibold">
            {`${formatCount(line.ordered)} ordered`}
            {shortfall > 0 && (
              <AppText weight="semibold" color={tones.orange.ink}>
                {` · ${formatCount(shortfall)} short`}
              </AppText>
            )}
          </AppText>
        </View>
        <View style={{width: FIELD_WIDTH * scale}}>{children}</View>
      </Spread>
      <Problem message={error} />
    </StripedCard>
  );
}

export function AwaitedLine({
  line,
  value = String(line.ordered),
  error,
  onChangeText,
}: {line: PurchaseLine} & ReturnType<typeof bindField>): ReactElement {
  return (
    <Face
      line={line}
      tone="grey"
      shortfall={shortfallOf(line, value)}
      error={error}>
      <TextField
        // The list reuses its rows, and the keyboard must not go on typing into another line.
        key={line.id}
        label="Received"
        aria-label={`Received: ${nameOf(line)}`}
        aria-invalid={Boolean(error)}
        inputMode="numeric"
        selectTextOnFocus
        value={value}
        onChangeText={onChangeText}
      />
    </Face>
  );
}

export function BookedLine({line}: {line: PurchaseLine}): ReactElement {
  return (
    <Face line={line} tone="green" shortfall={line.ordered - line.received}>
      <AppText centered size="title" weight="bold">
        {formatCount(line.received)}
      </AppText>
      <AppText centered size="caption" color={palette.inkMuted}>
        received
      </AppText>
    </Face>
  );
}

const styles = StyleSheet.create({
  words: {flexGrow: 1, flexShrink: 1},
});
