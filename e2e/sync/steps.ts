import {randomUUID} from 'node:crypto';
import {
  dispatchOrder,
  selectDispatchBlocker,
} from '../../app/src/features/orders/dispatchOrder';
import {selectShownOrder} from '../../app/src/features/orders/shownOrder';
import {
  prepareAll,
  toggleLine,
  undoPrepareAll,
} from '../../app/src/features/orders/taps';

const placeIn = (list, pick) => pick % list.length;

function failCall({phone, pick}) {
  const failed = phone.calls.splice(placeIn(phone.calls, pick), 1);
  failed.forEach(call => call.reject(new TypeError('Network request failed')));
  return failed;
}

const officeEdit =
  edit =>
  async ({shift, id, pick}) => {
    const lines = (await shift.onServer(id)).lines.map(line => ({
      id: line.id,
      product_id: line.product_id,
      quantity: line.quantity,
    }));
    await shift.company.owner.put(
      `/office/orders/${id}`,
      edit(lines, lines[placeIn(lines, pick)]),
    );
    await shift.announce(id);
  };

/** What can happen, each as `[weight, step]`. A step gets a phone, an order's id and a number to pick by. */
export const STEPS = {
  tap: [
    24,
    ({phone, id, pick}) => {
      const lines = selectShownOrder(phone.state(), id)?.lines ?? [];
      phone.dispatch(toggleLine(id, lines[placeIn(lines, pick)]?.id));
    },
  ],
  'prepare all': [
    5,
    ({phone, id}) => (phone.prepared = [id, phone.dispatch(prepareAll(id))]),
  ],
  undo: [
    3,
    ({phone}) =>
      phone.prepared && phone.dispatch(undoPrepareAll(...phone.prepared)),
  ],
  dispatch: [
    2,
    ({phone, id}) => {
      const order = selectShownOrder(phone.state(), id);
      if (
        order?.status === 'ready' &&
        !selectDispatchBlocker(phone.state(), id)
      ) {
        phone.dispatch(dispatchOrder(order));
      }
    },
  ],

  answer: [
    20,
    ({shift, phone, pick}) => shift.answer(phone, placeIn(phone.calls, pick)),
  ],
  'good signal': [6, ({shift, phone}) => shift.catchUp(phone)],
  'late replies': [
    8,
    async ({shift, phone}) => {
      for (const call of phone.calls) {
        call.reply ??= await shift.serve(call);
      }
    },
  ],
  'lost request': [4, failCall],
  'lost reply': [6, step => Promise.all(failCall(step).map(step.shift.serve))],
  'stray request': [4, step => step.shift.strays.push(...failCall(step))],
  duplicates: [4, ({shift, phone}) => shift.strays.push(...phone.calls)],
  'a stray arrives': [
    6,
    ({shift, pick}) =>
      Promise.all(
        shift.strays.splice(placeIn(shift.strays, pick), 1).map(shift.serve),
      ),
  ],
  'socket messages': [10, ({phone, pick}) => phone.hear(1 + (pick % 3))],
  'socket drops': [2, ({phone}) => phone.loseSocket()],
  'time passes': [
    10,
    ({phone, pick}) => phone.fireTimers(pick % 3 ? Infinity : 250),
  ],

  restart: [3, ({phone}) => phone.start()],
  'crash amid a reply': [
    4,
    async ({shift, phone, pick}) => {
      phone.dieAfterWrites(pick % 3);
      await shift.answer(
        phone,
        phone.calls.findIndex(call => call.url.endsWith('/ready')),
      );
      await phone.start();
    },
  ],

  'office changes a quantity': [
    3,
    officeEdit((lines, one) => ({
      lines: lines.map(line =>
        line === one ? {...one, quantity: one.quantity + 1} : line,
      ),
    })),
  ],
  'office adds a line': [
    1,
    officeEdit((lines, one) => ({
      lines: [...lines, {...one, id: randomUUID(), unit_price: '1.00'}],
    })),
  ],
  'office removes a line': [
    1,
    officeEdit((lines, one) => ({lines: lines.filter(line => line !== one)})),
  ],
  'office writes notes': [
    1,
    officeEdit((_lines, one) => ({notes: `Mind ${one.id}`})),
  ],
  'office may cancel': [
    1,
    async ({shift, id, pick}) => {
      if (pick % 3 === 0) {
        await shift.company.owner.post(`/office/orders/${id}/cancel`);
        await shift.announce(id);
      }
    },
  ],
};
