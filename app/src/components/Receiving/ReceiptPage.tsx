import {useNavigation} from '@react-navigation/native';
import type {FlashListRef} from '@shopify/flash-list';
import {
  PURCHASE_STATUS_LABELS,
  receiptRefusal,
  type PurchaseLine,
  type PurchaseOrder,
} from '@wfs/domain';
import {useRef, useState, type ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {totalShortfall} from '../../features/receiving/receiptForm';
import {BottomBar} from '../ui/BottomBar';
import {LeaveGuard} from '../ui/LeaveGuard';
import {List} from '../ui/List';
import {Pill} from '../ui/Pill';
import {Screen} from '../ui/Screen';
import {bindField} from '../ui/TextField';
import {TopBar} from '../ui/TopBar';
import {ConfirmReceipt} from './ConfirmReceipt';
import {PURCHASE_TONES} from './purchaseFacts';
import {AwaitedLine, BookedLine} from './PurchaseLines';
import {PurchaseSummary} from './PurchaseSummary';
import {ReceiptButtons} from './ReceiptButtons';
import {useReceiptForm} from './useReceiptForm';

const keyOf = (line: PurchaseLine): string => line.id;

/** A purchase order: a form while it is awaited, and a record afterwards. */
export function ReceiptPage({order}: {order: PurchaseOrder}): ReactElement {
  const {goBack} = useNavigation();
  const {form, proposal, sending, confirm, cancel} = useReceiptForm(order);
  const list = useRef<FlashListRef<PurchaseLine>>(null);
  const [firstVersion] = useState(order.version);
  const awaited = order.status === 'awaited';
  const shortfall = totalShortfall(order, form.values);
  const warning = awaited
    ? receiptRefusal(order, firstVersion)?.message
    : undefined;

  function propose(): void {
    Keyboard.dismiss();
    form.submitForm();
    const index = order.lines.findIndex(line => form.errors[line.id]);
    if (index >= 0) {
      list.current?.scrollToIndex({index, viewPosition: 0.3});
    }
  }

  return (
    <Screen>
      <TopBar
        title={order.supplier}
        onBack={goBack}
        aside={
          <Pill
            label={PURCHASE_STATUS_LABELS[order.status]}
            tone={PURCHASE_TONES[order.status]}
          />
        }
      />
      <List
        ref={list}
        data={order.lines}
        renderItem={({item}) =>
          awaited ? (
            <AwaitedLine line={item} {...bindField(form, item.id)} />
          ) : (
            <BookedLine line={item} />
          )
        }
        keyExtractor={keyOf}
        ListHeaderComponent={
          <PurchaseSummary order={order} warning={warning} />
        }
        keyboardShouldPersistTaps="handled"
      />
      {awaited && (
        <BottomBar>
          <ReceiptButtons
            shortfall={shortfall}
            valid={form.isValid}
            sending={sending}
            onPropose={propose}
          />
        </BottomBar>
      )}
      {awaited && proposal && (
        <ConfirmReceipt
          {...proposal}
          warning={warning}
          onConfirm={() => confirm(proposal)}
          onClose={cancel}
        />
      )}
      <LeaveGuard
        active={awaited && (shortfall > 0 || !form.isValid)}
        title="Discard the quantities?"
        message="What you typed has not been added to stock."
      />
    </Screen>
  );
}
