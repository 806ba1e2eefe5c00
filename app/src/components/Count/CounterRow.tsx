import {parseCount} from '@wfs/domain';
import {memo, type ReactElement} from 'react';
import {palette, tones, type Tone} from '../../constants/theme';
import type {Tally} from '../../features/counts/countsSlice';
import type {StockItem} from '../../features/counts/stockItems';
import {withStep, withTyped} from '../../features/counts/tallies';
import {useSelect} from '../../store/hooks';
import {formatCount} from '../../utils/numbers';
import {AppText} from '../ui/AppText';
import {Pill} from '../ui/Pill';
import {Problem} from '../ui/Problem';
import {Spread} from '../ui/Spread';
import {StripedCard} from '../ui/StripedCard';
import {Stepper} from './Stepper';
import type {ChangeTallies} from './useTallies';

interface Props {
  item: StockItem;
  productName: string;
  tally: Tally | undefined;
  picked: number | undefined;
  onChange: ChangeTallies;
}

function compare(
  counted: number | undefined,
  stock: number,
): {label: string; tone: Tone} {
  if (counted === undefined) {
    return {label: 'Not counted', tone: 'grey'};
  }
  if (counted === stock) {
    return {label: 'Matches', tone: 'green'};
  }
  return {
    label: `${formatCount(Math.abs(counted - stock))} ${counted > stock ? 'more' : 'fewer'}`,
    tone: 'orange',
  };
}

function pickedHint(picked: number | undefined): string {
  if (picked === undefined) {
    return 'Include any picked';
  }
  return picked > 0 ? `Include ${formatCount(picked)} picked` : 'None picked';
}

export const CounterRow = memo(
  ({item, productName, tally, picked, onChange}: Props): ReactElement => {
    const refused = useSelect(state => state.counts.refused[item.key]);
    const parsed = tally && parseCount(tally.typed);
    const stock = tally?.previous ?? item.stock;
    const difference = compare(parsed?.value, stock);

    return (
      <StripedCard tone={difference.tone}>
        <Spread>
          {item.combination ? (
            <AppText size="body" weight="semibold" color={palette.accent}>
              {item.combination}
            </AppText>
          ) : null}
          <AppText weight="medium">{`In stock: ${formatCount(stock)}${item.waiting ? ' · Count waiting' : ''}`}</AppText>
        </Spread>
        <Stepper
          // The list reuses its rows, and the keyboard must not go on typing into another.
          key={item.key}
          name={item.combination || productName}
          typed={tally?.typed ?? ''}
          invalid={Boolean(parsed?.error)}
          onType={text => onChange(tallies => withTyped(tallies, item, text))}
          onStep={by => onChange(tallies => withStep(tallies, item, by))}
        />
        <Problem message={parsed?.error} />
        <Spread>
          <AppText
            weight={picked ? 'semibold' : 'regular'}
            color={picked ? tones.amber.ink : palette.inkMuted}>
            {pickedHint(picked)}
          </AppText>
          <Pill {...difference} />
        </Spread>
        <Problem
          message={
            refused &&
            `Your count of ${formatCount(refused.counted)} was not saved. ${refused.message}`
          }
        />
      </StripedCard>
    );
  },
);
