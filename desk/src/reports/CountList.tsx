import type {CountEntry} from '@wfs/domain';
import type {ReactElement} from 'react';
import type {Column} from '../ui/columns';
import {RecordList} from '../ui/RecordList';
import {countText, Goods, Time} from '../ui/values';

const COLUMNS: Column<CountEntry>[] = [
  {label: 'Product', render: count => <Goods item={count} />},
  {label: 'When', render: count => <Time at={count.created_at} />},
  {label: 'By', render: count => count.user_name},
  {label: 'Before', align: 'right', render: count => countText(count.previous)},
  {label: 'Counted', align: 'right', render: count => countText(count.counted)},
  {
    label: 'Difference',
    align: 'right',
    render: ({counted, previous}) =>
      (counted > previous ? '+' : '') + countText(counted - previous),
  },
];

export function CountList(): ReactElement {
  return <RecordList columns={COLUMNS} searches="product" />;
}
