import type {DeliveryPhoto} from '@wfs/domain';
import type {ReactElement, ReactNode} from 'react';
import type {Column} from '../ui/columns';
import {Columns, Panel} from '../ui/Panel';
import {RecordList} from '../ui/RecordList';
import {Remark, Time} from '../ui/values';
import {ORDER_COLUMNS, useReportsOf} from './ofOrder';
import {Thumbnail} from './Thumbnail';

const COLUMNS: Column<DeliveryPhoto>[] = [
  {label: 'Photo', render: photo => <Thumbnail photo={photo} />},
  ...ORDER_COLUMNS,
  {label: 'When', render: photo => <Time at={photo.taken_at} />},
  {label: 'By', render: photo => photo.taken_by_name},
];

export function PhotoList(): ReactElement {
  return <RecordList columns={COLUMNS} searches="order or customer" />;
}

export function OrderPhotos({orderId}: {orderId: string}): ReactNode {
  const photos = useReportsOf<DeliveryPhoto>('photos', orderId);
  return (
    photos.length > 0 && (
      <Panel title="Photos">
        <Columns count={4}>
          {photos.map(photo => (
            <div key={photo.id}>
              <Thumbnail photo={photo} />
              <Remark>
                {photo.taken_by_name}, <Time at={photo.taken_at} />
              </Remark>
            </div>
          ))}
        </Columns>
      </Panel>
    )
  );
}
