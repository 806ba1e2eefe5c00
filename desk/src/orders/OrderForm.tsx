import {Alert} from '@mui/material';
import {useQuery} from '@tanstack/react-query';
import {
  isInWarehouse,
  ORDER_STATUS_LABELS,
  type Order,
  type User,
} from '@wfs/domain';
import type {ReactElement} from 'react';
import {CustomerField} from '../customers/CustomerField';
import {filledIn} from '../forms/checks';
import {Field} from '../forms/Field';
import {Locked} from '../forms/locked';
import {PickerField, type Source} from '../forms/Picker';
import {formPage, RecordForm} from '../forms/RecordForm';
import {Columns, Panel, WHOLE_ROW} from '../ui/Panel';
import {Waiting} from '../ui/Waiting';
import {orderDraft, suggestNumber} from './draft';
import {DraftTotal, PricedLines} from './PricedLines';

const DRIVERS: Source<User> = {
  collection: 'users',
  filter: {can: 'delivery'},
  label: user => user.display_name,
  detail: user => user.username,
  none: 'No user with the Driver permission matches.',
};

function OrderEditor({record}: {record?: Order}): ReactElement {
  const number = useQuery({
    queryKey: ['next order number'],
    queryFn: suggestNumber,
    enabled: !record,
    gcTime: 0,
  });
  if (!record && !number.isFetchedAfterMount) {
    return <Waiting />;
  }

  const locked = record !== undefined && !isInWarehouse(record.status);
  const summary = locked ? (
    <Alert severity="warning" sx={{py: 0}}>
      This order is {ORDER_STATUS_LABELS[record.status]}.{' '}
      {record.status === 'dispatched'
        ? 'Only its notes and driver will be saved.'
        : 'It can no longer change.'}
    </Alert>
  ) : (
    <DraftTotal />
  );
  return (
    <RecordForm
      draft={orderDraft(record, number.data ?? '')}
      record={record}
      summary={summary}>
      <Panel title="Details">
        <Columns>
          <Locked value={locked}>
            <Field
              name="number"
              label="Number"
              check={filledIn('Enter an order number.')}
            />
            <CustomerField autoFocus={!record} />
          </Locked>
          <PickerField
            name="driver"
            label="Driver"
            source={DRIVERS}
            hint="Leave it empty for a pick-up or a courier."
          />
          <Field
            name="notes"
            label="Notes"
            multiline
            minRows={2}
            maxRows={10}
            sx={WHOLE_ROW}
          />
        </Columns>
      </Panel>
      <Locked value={locked}>
        <PricedLines stored={record?.lines} />
      </Locked>
    </RecordForm>
  );
}

export const OrderForm = formPage(OrderEditor);
