import {selectShownOrder} from '../../app/src/features/orders/shownOrder';

/** Follows every tap from outside: what its phone showed, and what it did to the server's lines. */
export function createLedger() {
  const taps = [];

  return {
    taps,

    /** Called on each change of a phone's state. */
    watch(phone, before, now) {
      for (const write of Object.values(now.outbox.writes)) {
        for (const {id} of before.outbox.writes[write.client_id]
          ? []
          : write.lines) {
          const seen = selectShownOrder(before, write.record).lines.find(
            line => line.id === id,
          );
          taps.push({phone, write, seen, waiting: true, applied: []});
        }
      }
      for (const tap of taps.filter(
        each => each.phone === phone && each.waiting,
      )) {
        const [was, is] = [before, now].map(
          state => state.memos[tap.write.record]?.refusals[tap.seen.id],
        );
        if (is && is !== was) {
          tap.toastsWhenRefused ??= phone.toasts.length;
        }
      }
    },

    /** Called between steps. */
    noteWaiting() {
      for (const tap of taps) {
        const queued = tap.phone.state().outbox.writes[tap.write.client_id];
        tap.waiting = queued?.lines.some(line => line.id === tap.seen.id);
      }
    },

    /** Called with the order on either side of one request. */
    noteServed(clientId, before, after) {
      const changed = after.lines.filter(
        (line, index) => line.rev !== before.lines[index].rev,
      );
      for (const line of changed) {
        taps
          .find(
            tap => tap.write.client_id === clientId && tap.seen.id === line.id,
          )
          .applied.push(line);
      }
    },

    faults: () => taps.flatMap(faultOf),
  };
}

function faultOf({phone, write, seen, applied, toastsWhenRefused}) {
  const refused = toastsWhenRefused !== undefined;
  const told = phone.toasts
    .slice(toastsWhenRefused)
    .some(
      ({level, title}) =>
        level === 'error' && title.includes(`${write.order_number}:`),
    );
  const faults = {
    'applied twice': applied.length > 1,
    'applied, yet reported as refused': applied.length > 0 && refused,
    lost: applied.length === 0 && !refused,
    'refused without a toast': refused && !told,
    'applied to a quantity that the user never saw': applied.some(
      line => line.quantity !== seen.quantity,
    ),
    'applied with the wrong value': applied.some(
      line => line.ready === seen.ready,
    ),
  };
  return Object.keys(faults)
    .filter(fault => faults[fault])
    .map(fault => `${write.label}: ${fault}`);
}
