import type {PurchaseOrder} from '@wfs/domain';
import {useFormik} from 'formik';
import {useState} from 'react';
import {bookIn} from '../../features/receiving/bookIn';
import {
  receiptForm,
  receiptOf,
  type TypedQuantities,
} from '../../features/receiving/receiptForm';
import {useDispatcher} from '../../store/hooks';
import {newClientId} from '../../utils/newClientId';

/** What the user is asked to confirm. It stays as it was when they were asked. */
export interface Proposal {
  order: PurchaseOrder;
  typed: TypedQuantities;
}

interface ReceiptForm {
  form: ReturnType<typeof useFormik<TypedQuantities>>;
  proposal: Proposal | null;
  sending: boolean;
  confirm(proposal: Proposal): void;
  cancel(): void;
}

/** Submitting the form only proposes the receipt, and confirming sends it. */
export function useReceiptForm(order: PurchaseOrder): ReceiptForm {
  const dispatch = useDispatcher();
  const [proposal, setProposal] = useState<Proposal | null>(null);
  const [sending, setSending] = useState(false);
  const [clientIds] = useState(() => new Map<string, string>());

  const form = useFormik<TypedQuantities>({
    initialValues: {},
    validationSchema: receiptForm(order),
    onSubmit: async typed => setProposal({order, typed}),
  });

  async function confirm(confirmed: Proposal): Promise<void> {
    const receipt = receiptOf(confirmed.order, confirmed.typed);
    // Sent again after a lost reply, the same receipt gets its first outcome.
    const key = JSON.stringify(receipt);
    const client_id = clientIds.get(key) ?? newClientId();
    clientIds.set(key, client_id);

    setProposal(null);
    setSending(true);
    await dispatch(bookIn(confirmed.order, {...receipt, client_id}));
    setSending(false);
  }

  return {form, proposal, sending, confirm, cancel: () => setProposal(null)};
}
