import {Typography} from '@mui/material';
import type {DeliveryBody, DeliveryLine, Order, OrderLine} from '@wfs/domain';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {v4 as newId} from 'uuid';
import {ActionDialog} from '../forms/ActionDialog';
import {Cell} from '../forms/Cell';
import {callServer} from '../session/session';
import {Sheet} from '../ui/Rows';
import {countText, Goods} from '../ui/values';

export function DeliveryDialog({
  order,
  onClose,
}: {
  order: Order;
  onClose: () => void;
}): ReactElement {
  const allDelivered = order.lines.map(({id}): DeliveryLine => ({
    id,
    delivery_result: 'delivered',
    not_taken_reason: '',
  }));

  function send({lines}: {lines: DeliveryLine[]}): Promise<unknown> {
    const body: DeliveryBody = {
      client_id: newId(),
      finished_at: new Date().toISOString(),
      lines,
    };
    return callServer(`/orders/${order.id}/delivery`, {method: 'POST', body});
  }

  return (
    <ActionDialog
      title={`Record the delivery of order ${order.number}`}
      action="Record delivery"
      done="Delivery recorded"
      width="md"
      initial={{lines: allDelivered}}
      send={send}
      onClose={onClose}>
      <Typography>
        For a pick-up or a courier. This closes the order, and lines not taken
        go back into stock.
      </Typography>
      <Sheet>
        <tbody>
          {order.lines.map((line, index) => (
            <ResultRow key={line.id} line={line} path={`lines.${index}`} />
          ))}
        </tbody>
      </Sheet>
    </ActionDialog>
  );
}

function ResultRow({
  line,
  path,
}: {
  line: OrderLine;
  path: string;
}): ReactElement {
  const result = `${path}.delivery_result`;
  const isNotTaken = useWatch({name: result}) === 'not_taken';
  return (
    <tr>
      <td align="right" width={1}>
        {countText(line.quantity)}
      </td>
      <td>
        <Goods item={line} />
      </td>
      <td width={170}>
        <Cell name={result} label={`Result for ${line.name}`}>
          <option value="delivered">Delivered</option>
          <option value="not_taken">Not taken</option>
        </Cell>
      </td>
      <td width={250}>
        {isNotTaken && (
          <Cell
            name={`${path}.not_taken_reason`}
            label={`Reason for ${line.name}`}
            placeholder="Reason, if known"
          />
        )}
      </td>
    </tr>
  );
}
