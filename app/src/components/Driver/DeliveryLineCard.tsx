import {
  LIMITS,
  variantLabel,
  type DeliveryLine,
  type OrderLine,
} from '@wfs/domain';
import {memo, type ReactElement} from 'react';
import {palette, tones} from '../../constants/theme';
import {linesMarked} from '../../features/delivery/deliveriesSlice';
import {useDispatcher, useSelect} from '../../store/hooks';
import {formatCount} from '../../utils/numbers';
import {AppText} from '../ui/AppText';
import {StripedCard} from '../ui/StripedCard';
import {TextField} from '../ui/TextField';
import {RESULT_LOOKS, ResultChoice} from './ResultChoice';

interface Props {
  orderId: string;
  line: OrderLine;
  /** Whether the line can still be marked. */
  open: boolean;
}

export const DeliveryLineCard = memo(
  ({orderId, line, open}: Props): ReactElement => {
    const dispatch = useDispatcher();
    const own = useSelect(state => state.deliveries.marks[orderId]?.[line.id]);
    const {delivery_result: result, not_taken_reason: reason} =
      (open && own) || line;
    const look = RESULT_LOOKS.find(each => each.result === result);
    const name = [line.name, variantLabel(line.attributes)]
      .filter(Boolean)
      .join(', ');
    const mark = (fields: Omit<DeliveryLine, 'id'>): unknown =>
      dispatch(linesMarked({orderId, lines: [{id: line.id, ...fields}]}));

    return (
      <StripedCard tone={look?.tone ?? 'grey'}>
        <AppText size="body" weight="medium">
          <AppText
            size="title"
            weight="bold">{`${formatCount(line.quantity)} × `}</AppText>
          {name}
        </AppText>
        <AppText size="caption" color={palette.inkMuted}>
          {line.sku}
        </AppText>
        {open && (
          <ResultChoice
            name={name}
            chosen={result}
            onChoose={delivery_result => mark({delivery_result})}
          />
        )}
        {open && result === 'not_taken' && (
          <TextField
            // The list reuses its rows, and the keyboard must not go on typing into another.
            key={line.id}
            label="Reason (optional)"
            autoCapitalize="sentences"
            enterKeyHint="done"
            maxLength={LIMITS.text}
            value={reason ?? ''}
            onChangeText={not_taken_reason =>
              mark({delivery_result: 'not_taken', not_taken_reason})
            }
          />
        )}
        {!open && look && (
          <AppText weight="semibold" color={tones[look.tone].ink}>
            {reason ? `${look.label}: ${reason}` : look.label}
          </AppText>
        )}
      </StripedCard>
    );
  },
);
