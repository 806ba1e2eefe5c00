import type {CountConflict, CountEntry} from '@wfs/domain';
import {levelMoved} from '../catalogue/catalogueSlice';
import type {WriteKind} from '../outbox/kinds';
import {selectWritesTo} from '../outbox/selectors';
import type {QueuedCount} from '../outbox/writes';
import {countRefused} from './countsSlice';

export const countKind: WriteKind<QueuedCount, CountEntry> = {
  request: ({client_id, product_id, variant_id, counted, previous}) => ({
    method: 'POST',
    path: '/counts',
    body: {client_id, product_id, variant_id, counted, previous},
    expects: 'counted',
  }),

  settle:
    (
      {record: key, seq, product_id, variant_id, name, counted, previous},
      {error},
    ) =>
    (dispatch, getState, {toast}) => {
      const stock = error ? (error as CountConflict).stock : counted;
      if (stock !== undefined) {
        dispatch(
          levelMoved({product_id, variant_id, from: previous, to: stock}),
        );
      }

      const countedAgain = selectWritesTo(getState(), key).some(
        later => later.seq > seq,
      );
      if (error && error.code !== 'discarded' && !countedAgain) {
        const {message} = error;
        dispatch(
          countRefused({
            key,
            count: {
              product_id,
              variant_id,
              name,
              counted,
              previous,
              stock,
              message,
            },
          }),
        );
        toast({
          level: 'error',
          title: `Count not saved: ${name}`,
          detail: `${message} Your number is kept in Count.`,
        });
      }
    },
};
