import type {Customer, OfficeCustomerInput} from '@wfs/domain';
import type {ReactElement} from 'react';
import {filledIn, type Check} from '../forms/checks';
import {Field} from '../forms/Field';
import {formPage, RecordForm, type Draft} from '../forms/RecordForm';
import {useProfile} from '../session/profile';
import {Columns, Panel, WHOLE_ROW} from '../ui/Panel';

type Values = Record<Exclude<keyof Customer, 'id'>, string>;

function degrees(typed: string): number | null {
  return typed.trim()
    ? Number(typed.replace(',', '.').replace('−', '-'))
    : null;
}

function degreesUpTo(limit: number): Check {
  return typed =>
    Math.abs(degrees(typed) ?? 0) <= limit
      ? undefined
      : `Enter degrees from -${limit} to ${limit}, such as 52.52.`;
}

const DRAFT: Draft<Customer, Values, OfficeCustomerInput> = {
  noun: 'Customer',
  title: customer => customer.name,
  open: customer => ({
    name: customer?.name ?? '',
    phone: customer?.phone ?? '',
    address: customer?.address ?? '',
    country: customer?.country ?? '',
    lat: String(customer?.lat ?? ''),
    lng: String(customer?.lng ?? ''),
  }),
  toInput: values => ({
    ...values,
    country: values.country.trim(),
    lat: degrees(values.lat),
    lng: degrees(values.lng),
  }),
};

function CustomerEditor({record}: {record?: Customer}): ReactElement {
  const {country} = useProfile().company;
  return (
    <RecordForm draft={DRAFT} record={record}>
      <Panel title="Details">
        <Columns>
          <Field
            name="name"
            label="Name"
            check={filledIn('Enter a name.')}
            autoFocus={!record}
          />
          <Field
            name="phone"
            label="Phone"
            helperText="Separate several numbers with a slash."
          />
          <Field
            name="country"
            label="Country"
            helperText={`Two letters. Leave it empty for ${country}.`}
          />
          <Field
            name="address"
            label="Address"
            multiline
            minRows={2}
            sx={WHOLE_ROW}
          />
          <Field
            name="lat"
            label="Latitude"
            check={degreesUpTo(90)}
            helperText="For directions when there is no address."
          />
          <Field name="lng" label="Longitude" check={degreesUpTo(180)} />
        </Columns>
      </Panel>
    </RecordForm>
  );
}

export const CustomerForm = formPage(CustomerEditor);
