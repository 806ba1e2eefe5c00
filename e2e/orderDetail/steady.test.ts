import {randomUUID} from 'node:crypto';
import {beforeEach, expect, it} from 'vitest';
import {
  addOrderOf,
  airplaneMode,
  button,
  inBrowser,
  lineRow,
  readyAtTheOffice,
  see,
} from '../support';

const NAMES = Array.from({length: 40}, (_, index) => `Item ${index + 1}x`);

inBrowser('under the finger in Order detail', world => {
  let order;
  let page;

  beforeEach(async () => {
    const {company} = world;
    order = await addOrderOf(company, NAMES, {
      notes: 'Gate 2',
      driver_id: company.owner.id,
    });
    page = await world.phone(
      await company.addUser(['orders', 'dispatch']),
      `/app/orders/${order.id}`,
    );
    await see(page, /^Live$/);
  });

  /** Where each row on screen starts, once the list is at rest. */
  const rowPlaces = () =>
    page.evaluate(async () => {
      await document.fonts.ready;
      for (let frame = 0; frame < 15; frame++) {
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
    });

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
    ['at the top', 0],
    ['half way down', 3],
  ])(
    'nothing moves %s: not on a tap, a live update or a lost connection',
    async (_where, swipes) => {
      const {company} = world;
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
      await staysPutOnceShown('1 of 40 ready');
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

  it('a scroll that starts on a row is not a tap', async () => {
    const before = await rowPlaces();
    await swipeUp(60);
    expect(await rowPlaces()).not.toEqual(before);
    expect(await page.getByRole('checkbox', {checked: true}).count()).toBe(0);
  });

  it('tapping Prepare all again cannot reach Dispatch', async () => {
    const prepare = await button(page, 'Prepare all').boundingBox();
    await button(page, 'Prepare all').tap();
    const dispatch = await button(page, 'Dispatch').boundingBox();
    expect(dispatch.x).toBeGreaterThan(prepare.x + prepare.width);
  });

  it('the keyboard walks the lines in order, and Space ticks one', async () => {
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
