import {fireEvent, fireEventAsync, screen} from '@testing-library/react-native';
import * as face from '../../src/components/OrderDetail/LineFace';
import * as text from '../../src/components/ui/AppText';
import {services} from '../../src/store/services';
import {
  fake,
  meanwhile,
  pass,
  press,
  restartApp,
  setOnline,
  spyOn,
  toasts,
} from '../support/app';
import {
  button,
  openOrder,
  readyOnServer,
  readyRequests,
  row,
  rowNames,
  tap,
} from '../support/orderDetail';

/** Short and long orders scroll in different components. */
const LENGTHS = [3, 20];

/** Any line after Apples, Beans and Coffee is ready already. */
async function openOrderOf(length) {
  const rest = Array.from({length: length - 3}, (_, at) => `Item ${at}`);
  const opened = await openOrder({
    lines: ['Apples', 'Beans', 'Coffee', ...rest],
  });
  for (const name of rest) {
    await meanwhile(() => opened.max.tap(opened.order, name));
  }
  return opened;
}

describe('a line', () => {
  it('shows quantity, name, variant and SKU, and no cost', async () => {
    const variant = {id: 'v1', attributes: {size: 'M', color: 'Red'}};
    const product = fake.office.saveProduct({
      name: 'Apron',
      sku: 'AP-7',
      purchase_price: '6.66',
      variants: [variant],
    });
    await openOrder(
      {lines: [{product_id: product.id, variant_id: 'v1', quantity: 12}]},
      ['orders', 'view_cost'],
    );
    expect(row('Apron')).toHaveAccessibleName(
      '12 × Apron, M / Red, AP-7, Not ready',
    );
    expect(screen.queryByText(/6[.,]66/)).toBeNull();
  });

  it('shows a tap before the server answers, then who marked it and when', async () => {
    const {order} = await openOrder();
    fake.trouble({route: 'ready', delayMs: 3_000});
    fireEvent.press(row('Beans'));
    expect(row('Beans')).toBeChecked();
    await pass();
    expect(row('Beans')).toHaveTextContent(/Waiting to send/);
    expect(screen.getByText('1 of 3 ready')).toBeOnTheScreen();

    await pass(3_500);
    expect(row('Beans')).toHaveTextContent(/Ready · \d\d:\d\d · Pia/);
    expect(readyOnServer(order)).toEqual(['Beans']);
  });

  it('is ticked and stored before any text is redrawn or any request is made', async () => {
    const {order} = await openOrder();
    const texts = spyOn(text, 'AppText');
    const stores = spyOn(services.queueStorage, 'setMany');
    await fireEventAsync.press(row('Beans'));
    expect(row('Beans')).toBeChecked();
    expect(JSON.stringify(stores.mock.calls)).toContain(order.lines[1].id);
    expect(texts).not.toHaveBeenCalled();
    expect(readyRequests()).toEqual([]);
  });

  it('ignores a bounce of the finger, but not a quick tap on the next row or a second thought', async () => {
    const {order} = await openOrder();
    for (const name of ['Apples', 'Apples', 'Beans']) {
      fireEvent.press(row(name));
      await pass(80);
    }
    await pass(400);
    expect(readyOnServer(order)).toEqual(['Apples', 'Beans']);
    await tap('Beans');
    expect(readyOnServer(order)).toEqual(['Apples']);
  });

  it("shows a colleague's tick without fetching anything", async () => {
    const {order, max} = await openOrder();
    fake.requests.length = 0;
    await meanwhile(() => max.tap(order, 'Coffee'));
    expect(row('Coffee')).toBeChecked();
    expect(row('Coffee')).toHaveTextContent(/Max/);
    expect(fake.requests).toEqual([]);
  });

  it.each(LENGTHS)(
    'among %i redraws itself, the header, the banner and the count to pick, and nothing else',
    async length => {
      await openOrderOf(length);
      const faces = spyOn(face, 'LineFace');
      const texts = spyOn(text, 'AppText');
      await tap('Beans');
      expect(new Set(faces.mock.calls.map(([{line}]) => line.name))).toEqual(
        new Set(['Beans']),
      );
      const drawn = texts.mock.calls.map(([{children}]) => String(children));
      expect(drawn).toContain(`${length - 2} of ${length} ready`);
      expect(
        drawn.filter(
          words =>
            !/^(#?2|Beans|SKU-\d+|Ready.*|.* ready|Live.*|2 to pick)$/.test(
              words,
            ),
        ),
      ).toEqual([]);
    },
  );
});

describe.each(LENGTHS)('Remaining, of %i lines,', length => {
  const scrollTo = async y => {
    const size = {width: 390, height: 900};
    fireEvent.scroll(screen.getByTestId('order-lines'), {
      nativeEvent: {
        contentOffset: {x: 0, y},
        contentSize: size,
        layoutMeasurement: size,
      },
    });
    await pass(20);
  };

  it('keeps a row just ticked, by anyone, until the user filters again', async () => {
    const {order, max} = await openOrderOf(length);
    await tap('Apples');
    await press('Remaining', 'radio');
    await tap('Beans');
    await meanwhile(() => max.tap(order, 'Coffee'));
    expect(rowNames()).toEqual(['Beans', 'Coffee']);
    await press('Remaining', 'radio');
    expect(screen.getByText('Nothing is left to pick.')).toBeOnTheScreen();
    await press('All', 'radio');
    expect(rowNames().sort()).toEqual(
      order.lines.map(line => line.name).sort(),
    );
  });

  it('tidies up on a scroll, but not on a wobble', async () => {
    await openOrderOf(length);
    await press('Remaining', 'radio');
    await tap('Beans');
    await scrollTo(8);
    expect(rowNames()).toContain('Beans');
    await scrollTo(80);
    expect(rowNames()).toEqual(['Apples', 'Coffee']);
  });
});

describe('Prepare all', () => {
  it('is one request, and Undo restores exactly the lines it changed', async () => {
    const {order, max} = await openOrder();
    await meanwhile(() => max.tap(order, 'Beans'));
    await press('Prepare all');
    expect(readyRequests()).toHaveLength(1);
    expect(fake.office.order(order.id).status).toBe('ready');
    await press('Undo');
    expect(readyOnServer(order)).toEqual(['Beans']);
    expect(button('Undo')).toBeDisabled();
  });

  it('can be undone offline, and spares a line that a colleague has marked since', async () => {
    const {order, max} = await openOrder();
    await press('Prepare all');
    await meanwhile(() => [
      max.tap(order, 'Coffee', false),
      max.tap(order, 'Coffee'),
    ]);
    await setOnline(false);
    await press('Undo');
    await setOnline(true);
    expect(readyOnServer(order)).toEqual(['Coffee']);
  });
});

describe('Dispatch', () => {
  it('appears once all lines are ready, sends the order, and locks the screen', async () => {
    const {order} = await openOrder();
    expect(button('Dispatch')).toBeNull();
    await press('Prepare all');
    await press('Dispatch');
    expect(fake.office.order(order.id).status).toBe('dispatched');
    expect(
      screen.getByText('Locked: this order was dispatched.'),
    ).toBeOnTheScreen();
    expect(row('Apples')).toBeDisabled();
  });

  it('needs its permission, and a 403 for it hides Dispatch alone', async () => {
    await openOrder();
    await press('Prepare all');
    fake.trouble({route: 'dispatch', status: 403, permission: 'dispatch'});
    await press('Dispatch');
    expect(button('Dispatch')).toBeNull();
    expect(row('Apples')).toBeEnabled();
  });

  it('is disabled, with the reason, while taps wait and while offline', async () => {
    await openOrder();
    fake.trouble({route: 'ready', delayMs: 2_000});
    await press('Prepare all');
    expect(button('Dispatch')).toBeDisabled();
    expect(button('Dispatch')).toHaveProp('accessibilityHint', 'Taps waiting');
    await pass(2_000);
    expect(button('Dispatch')).toBeEnabled();
    await setOnline(false);
    expect(button('Dispatch')).toBeDisabled();
    expect(button('Dispatch')).toHaveProp('accessibilityHint', 'No connection');
  });

  it('does not overtake a line that was unmarked in the same instant', async () => {
    const {order} = await openOrder();
    await press('Prepare all');
    const dispatch = button('Dispatch');
    fireEvent.press(row('Beans'));
    fireEvent.press(dispatch);
    await pass(400);
    expect(fake.office.order(order.id).status).toBe('preparing');
  });

  it('warns first when there is no driver, or goods are still to be put back', async () => {
    const {order} = await openOrder({driver_id: null});
    await press('Prepare all');
    await meanwhile(() =>
      fake.office.saveOrder({id: order.id, lines: [{id: order.lines[0].id}]}),
    );
    await press('Dispatch');
    expect(
      screen.getByText(
        /removed: 2 × Beans, 2 × Coffee\.\s+No driver is assigned/,
      ),
    ).toBeOnTheScreen();
    expect(fake.office.order(order.id).status).toBe('ready');
    await press('Dispatch anyway');
    expect(fake.office.order(order.id).status).toBe('dispatched');
  });

  it('keeps its warning under the finger when a colleague unmarks a line', async () => {
    const {order, max} = await openOrder({driver_id: null});
    await press('Prepare all');
    await press('Dispatch');
    await meanwhile(() => max.tap(order, 'Coffee', false));
    await press('Dispatch anyway');
    expect(toasts).toMatchObject([{title: 'Could not dispatch order A-100'}]);
  });

  it('is refused when the order has changed since the user looked', async () => {
    const {order} = await openOrder();
    await press('Prepare all');
    fake.trouble({route: 'dispatch', delayMs: 1_000});
    await press('Dispatch');
    await meanwhile(() =>
      fake.office.saveOrder({id: order.id, notes: 'Hold until Friday'}),
    );
    await pass(1_000);
    expect(fake.office.order(order.id).status).toBe('ready');
    expect(screen.getByText(/has just changed/)).toBeOnTheScreen();
  });
});

describe('when the office', () => {
  it('changes a quantity or adds a line, the row says so until it is ticked', async () => {
    const {order} = await openOrder();
    const [apples, beans, coffee] = order.lines.map(({id}) => ({id}));
    await tap('Beans');
    await meanwhile(() =>
      fake.office.saveOrder({
        id: order.id,
        lines: ['Dates', apples, {...beans, quantity: 9}, coffee],
      }),
    );

    expect(rowNames()).toEqual(['Apples', 'Beans', 'Coffee', 'Dates']);
    expect(row('9 × Beans')).not.toBeChecked();
    expect(row('Beans')).toHaveTextContent(/Quantity changed, was 2/);
    expect(row('Dates')).toHaveTextContent(/Added by the office/);
    expect(toasts).toMatchObject([
      {title: 'The office changed order A-100', detail: '2 lines to check'},
    ]);
    await tap('Beans');
    expect(row('Beans')).not.toHaveTextContent(/changed/);
  });

  it('removes a ready line, "Removed: put back" stays, through a restart, until dismissed', async () => {
    const {order, link} = await openOrder();
    await tap('Beans');
    await meanwhile(() =>
      fake.office.saveOrder({id: order.id, lines: [{id: order.lines[0].id}]}),
    );
    expect(screen.getByText('Removed by the office')).toBeOnTheScreen();
    await pass(500);
    await restartApp(link);
    expect(screen.getByText('Removed: put back')).toBeOnTheScreen();
    await press('Dismiss Beans');
    expect(screen.queryByText('Removed: put back')).toBeNull();
  });

  it('cancels, the screen locks and says why', async () => {
    const {order} = await openOrder();
    await meanwhile(() => fake.office.cancelOrder(order.id));
    expect(
      screen.getByText('Locked: the office cancelled this order.'),
    ).toBeOnTheScreen();
    expect(row('Apples')).toBeDisabled();
    expect(button('Prepare all')).toBeNull();
  });
});
