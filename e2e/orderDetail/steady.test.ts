import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';
import {
  addOrderOf,
  airplaneMode,
  button,
  inBrowser,
  lineRow,
  readyAtTheOffice,
  see,
} from '../support';

/** These scroll in different components. */
const SHORT = 15;
const LONG = 40;
const NAMES = Array.from({length: LONG}, (_, index) => `Item ${index + 1}x`);

/** Runs in the page, and gives each row in sight with where it starts. */
async function rowsAfter({press, frames}) {
  await document.fonts.ready;
  await press?.click();
  for (let frame = 0; frame < frames; frame++) {
    await new Promise(requestAnimationFrame);
  }
  const list = document
    .querySelector('[data-testid="order-lines"]')
    .getBoundingClientRect();
  return [...document.querySelectorAll('[dir="auto"]')]
    .map(text => [
      text.textContent,
      Math.round(text.getBoundingClientRect().top),
    ])
    .filter(
      ([name, top]) =>
        /^Item \d+x$/.test(name) && top > list.top && top < list.bottom,
    )
    .sort(([, a], [, b]) => a - b);
}

inBrowser('under the finger in Order detail', world => {
  let order;
  let page;

  async function openOrderOf(length) {
    const {company} = world;
    order = await addOrderOf(company, NAMES.slice(0, length), {
      notes: 'Gate 2',
      driver_id: company.owner.id,
    });
    page = await world.phone(
      await company.addUser(['orders', 'dispatch']),
      `/app/orders/${order.id}`,
    );
    await see(page, /^Live$/);
  }

  /** Once the list is drawn to its foot and at rest. */
  async function rowPlaces() {
    await page
      .getByTestId('order-lines')
      .getByText('Total', {exact: true})
      .waitFor({state: 'attached'});
    return page.evaluate(rowsAfter, {frames: 15});
  }

  async function swipeUp(distance) {
    const devtools = await page.context().newCDPSession(page);
    const touch = (type, ...heights) =>
      devtools.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: heights.map(y => ({x: 200, y})),
      });
    await touch('touchStart', 700);
    for (let step = 1; step <= 5; step++) {
      await touch('touchMove', 700 - (distance * step) / 5);
    }
    // Resting before the lift keeps the list from flinging on.
    await page.waitForTimeout(200);
    await touch('touchEnd');
  }

  it.each([
    ['at the top of a short order', SHORT, 0],
    ['half way down a short order', SHORT, 1],
    ['at the top of a long order', LONG, 0],
    ['half way down a long order', LONG, 3],
  ])(
    'nothing moves %s: not on a tap, a live update or a lost connection',
    async (_where, length, swipes) => {
      const {company} = world;
      await openOrderOf(length);
      for (let swipe = 0; swipe < swipes; swipe++) {
        await swipeUp(500);
      }
      const places = await rowPlaces();
      expect(places[0][0] === NAMES[0]).toBe(swipes === 0);
      const [mine, theirs, edited] = places.map(([name]) =>
        order.lines.find(line => line.name === name),
      );
      async function staysPutOnceShown(text) {
        await see(page, text);
        expect(await rowPlaces()).toEqual(places);
      }

      await page.touchscreen.tap(200, places[0][1] + 5);
      await staysPutOnceShown(`1 of ${length} ready`);
      await company.owner.tap(order, theirs);
      await staysPutOnceShown('Olga Owner');

      await company.save('customers', {
        id: order.customer_id,
        phone: '030 23125001',
        address: 'Hof 3\nMühlenweg 4\n10115 Berlin',
      });
      await company.save('orders', {
        id: order.id,
        notes: 'Ring twice.\n'.repeat(12),
        lines: [
          {
            id: randomUUID(),
            product_id: (await company.addProduct()).id,
            quantity: 1,
            unit_price: '1.00',
          },
          ...order.lines
            .filter(line => line !== mine)
            .map(({id}) => ({id, quantity: id === edited.id ? 120 : 2})),
        ],
      });
      await staysPutOnceShown('Removed: put back');

      await airplaneMode(page, true);
      await staysPutOnceShown('Offline');
      await company.owner.post(`/office/orders/${order.id}/cancel`);
      await airplaneMode(page, false);
      await staysPutOnceShown('Locked');
    },
  );

  it.each([SHORT, LONG])(
    'the first frame of %i lines has every row in sight, in its place',
    async length => {
      await openOrderOf(length);
      for (const height of [667, 812, 844, 932]) {
        await page.setViewportSize({width: 390, height});
        // The page hears of its new size a frame later.
        await rowPlaces();
        await button(page, 'Back').tap();
        const card = page.getByRole('button', {name: order.number});
        const first = await page.evaluate(rowsAfter, {
          press: await card.elementHandle(),
          frames: 0,
        });
        expect(first[0][0]).toBe(NAMES[0]);
        expect(await rowPlaces()).toEqual(first);
      }
    },
  );

  it.each([SHORT, LONG])(
    'the first frame of %i lines can already scroll past them',
    async length => {
      await openOrderOf(length);
      const [[, first], [, second]] = await rowPlaces();
      await button(page, 'Back').tap();
      const reach = await page
        .getByRole('button', {name: order.number})
        .evaluate(async card => {
          await card.click();
          return document.querySelector('[data-testid="order-lines"]')
            .scrollHeight;
        });
      expect(reach).toBeGreaterThan(length * (second - first));
    },
  );

  it('a short order that grows keeps its place, and is not drawn whole once it is very long', async () => {
    const {company} = world;
    await openOrderOf(SHORT);
    const product = await company.addProduct();
    const lines = order.lines.map(({id}) => ({id}));
    async function growTo(length) {
      while (lines.length < length) {
        lines.push({
          id: randomUUID(),
          product_id: product.id,
          quantity: 1,
          unit_price: '1.00',
        });
      }
      await company.save('orders', {id: order.id, lines});
      await see(page, `0 of ${length} ready`);
    }

    await swipeUp(500);
    const places = await rowPlaces();
    await growTo(LONG);
    expect(await rowPlaces()).toEqual(places);
    await growTo(1_000);
    expect(await rowPlaces()).not.toEqual([]);
    expect(await page.getByRole('checkbox').count()).toBeLessThan(LONG);
  });

  it.each([SHORT, LONG])(
    'a scroll that starts on one of %i rows is not a tap',
    async length => {
      await openOrderOf(length);
      const before = await rowPlaces();
      await swipeUp(60);
      expect(await rowPlaces()).not.toEqual(before);
      expect(await page.getByRole('checkbox', {checked: true}).count()).toBe(0);
    },
  );

  it('tapping Prepare all again cannot reach Dispatch', async () => {
    await openOrderOf(SHORT);
    const prepare = await button(page, 'Prepare all').boundingBox();
    await button(page, 'Prepare all').tap();
    const dispatch = await button(page, 'Dispatch').boundingBox();
    expect(dispatch.x).toBeGreaterThan(prepare.x + prepare.width);
  });

  it('the keyboard walks the lines in order, and Space ticks one', async () => {
    await openOrderOf(LONG);
    await lineRow(page, NAMES[0]).focus();
    for (const name of NAMES.slice(1, 30)) {
      await page.keyboard.press('Tab');
      await rowPlaces();
      expect(await page.locator(':focus').getAttribute('aria-label')).toContain(
        name,
      );
    }
    await page.keyboard.press('Space');
    await expect
      .poll(() => readyAtTheOffice(world.company, order), {timeout: 20_000})
      .toEqual([NAMES[29]]);
  });
});
