import {
  dayText,
  parseCount,
  parseDay,
  type PurchaseOrder,
  type PurchaseOrderInput,
} from '@wfs/domain';
import type {ReactElement} from 'react';
import {accepted, filledIn} from '../forms/checks';
import {DayField} from '../forms/DayField';
import {Field} from '../forms/Field';
import {formPage, RecordForm, type Draft} from '../forms/RecordForm';
import {lineIds, storedLine, type LineDraft} from '../lines/draft';
import {LinesEditor} from '../lines/LinesEditor';
import {Columns, Panel} from '../ui/Panel';

interface Values {
  supplier: string;
  expected_date: string;
  lines: LineDraft[];
}

const DRAFT: Draft<PurchaseOrder, Values, PurchaseOrderInput> = {
  noun: 'Purchase order',
  title: order => `Edit purchase order from ${order.supplier}`,
  open: order => ({
    supplier: order?.supplier ?? '',
    expected_date: order ? dayText(order.expected_date) : '',
    lines: order?.lines.map(line => storedLine(line, line.ordered)) ?? [],
  }),
  toInput: ({supplier, expected_date, lines}) => ({
    supplier,
    expected_date: accepted(parseDay(expected_date)),
    lines: lines.map(line => ({
      ...lineIds(line),
      ordered: accepted(parseCount(line.quantity)),
    })),
  }),
};

function PurchaseEditor({record}: {record?: PurchaseOrder}): ReactElement {
  return (
    <RecordForm draft={DRAFT} record={record}>
      <Panel title="Details">
        <Columns>
          <Field
            name="supplier"
            label="Supplier"
            check={filledIn('Enter the supplier.')}
            autoFocus={!record}
          />
          <DayField name="expected_date" label="Expected" />
        </Columns>
      </Panel>
      <LinesEditor />
    </RecordForm>
  );
}

export const PurchaseForm = formPage(PurchaseEditor);
