import type {Customer} from '@wfs/domain';
import type {ReactElement} from 'react';
import {PickerField, type Source} from '../forms/Picker';

export function addressLine({address}: Customer): string | undefined {
  return address?.split(/[\r\n]+/).join(', ');
}

const CUSTOMERS: Source<Customer> = {
  collection: 'customers',
  label: customer => customer.name,
  detail: addressLine,
  none: 'No customer matches.',
};

export function CustomerField(props: {autoFocus?: boolean}): ReactElement {
  return (
    <PickerField
      name="customer"
      label="Customer"
      source={CUSTOMERS}
      required="Choose a customer from the list."
      {...props}
    />
  );
}
