import type {
  PurchaseOrder,
  ReceiveBody,
  ReceiveConflict,
  ReceiveReply,
} from '@wfs/domain';
import {dropRow} from '../answers/dropRow';
import {callServer} from '../api/callServer';
import {isPassing} from '../api/http';
import type {AppThunk} from '../state';
import {AWAITED, purchasesApi} from './purchasesApi';

/** Never queued: stock rises only on the server's word, for the version that the user saw. */
export const bookIn =
  ({id, supplier}: PurchaseOrder, body: ReceiveBody): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {toast}) => {
    const {data, error} = await dispatch(
      callServer<ReceiveReply>({
        method: 'POST',
        path: `/purchase-orders/${id}/receive`,
        body,
        expects: 'purchase_order',
      }),
    );
    const current = (data ?? (error as ReceiveConflict)).purchase_order;
    if (current) {
      await dispatch(
        purchasesApi.util.upsertQueryData('purchase', id, current),
      );
      if (current.status !== 'awaited') {
        dispatch(dropRow(AWAITED, id));
      }
    }

    if (!error) {
      toast({level: 'success', title: 'Added to stock', detail: supplier});
    } else if (isPassing(error)) {
      toast({
        level: 'error',
        title: 'Receiving needs a connection',
        detail:
          'The server did not confirm it. Try again: stock cannot rise twice.',
      });
    } else {
      toast({
        level: 'error',
        title: 'Not added to stock',
        detail: error.message,
      });
    }
  };
