import type {ReactElement} from 'react';
import {
  totalOrdered,
  totalShortfall,
} from '../../features/receiving/receiptForm';
import {countOf, formatCount} from '../../utils/numbers';
import {Button} from '../ui/Button';
import {Problem} from '../ui/Problem';
import {Sheet} from '../ui/Sheet';
import type {Proposal} from './useReceiptForm';

interface Props extends Proposal {
  warning: string | undefined;
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmReceipt({
  order,
  typed,
  warning,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const ordered = totalOrdered(order);
  const shortfall = totalShortfall(order, typed);
  const extent =
    shortfall > 0
      ? `That is ${formatCount(shortfall)} short of the ${formatCount(ordered)} ordered.`
      : 'That is all that was ordered.';
  return (
    <Sheet
      title={`Add ${countOf(ordered - shortfall, 'unit')} to stock?`}
      message={`${extent} This closes the purchase order and cannot be undone.`}
      onClose={onClose}>
      <Problem message={warning} />
      <Button look="brand" label="Confirm" onPress={onConfirm} />
    </Sheet>
  );
}
