import {Button, Typography} from '@mui/material';
import {isOpen, type Order} from '@wfs/domain';
import {useState, type ReactElement} from 'react';
import {ActionDialog} from '../forms/ActionDialog';
import {callServer} from '../session/session';
import {EditLink} from '../ui/EditLink';
import {DeliveryDialog} from './DeliveryDialog';

export function OrderActions({order}: {order: Order}): ReactElement {
  const [asking, setAsking] = useState<'cancel' | 'delivery'>();
  const close = (): void => setAsking(undefined);
  const isDispatched = order.status === 'dispatched';

  return (
    <>
      {isOpen(order.status) && (
        <>
          <Button color="error" onClick={() => setAsking('cancel')}>
            Cancel order
          </Button>
          {isDispatched && (
            <Button variant="outlined" onClick={() => setAsking('delivery')}>
              Record delivery
            </Button>
          )}
          <EditLink id={order.id} />
        </>
      )}
      {asking === 'delivery' && (
        <DeliveryDialog order={order} onClose={close} />
      )}
      {asking === 'cancel' && (
        <ActionDialog
          title={`Cancel order ${order.number}?`}
          action="Cancel order"
          done="Order cancelled"
          color="error"
          initial={{}}
          send={() =>
            callServer(`/office/orders/${order.id}/cancel`, {method: 'POST'})
          }
          onClose={close}>
          <Typography>
            {isDispatched
              ? 'It has already left the warehouse. Its goods will be counted back into stock.'
              : 'The warehouse will see that it is cancelled.'}{' '}
            This cannot be undone.
          </Typography>
        </ActionDialog>
      )}
    </>
  );
}
