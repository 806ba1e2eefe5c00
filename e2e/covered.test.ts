import {expect, it} from 'vitest';
import {addOrderOf, button, inBrowser, openTab, see} from './support';

const NAMES = Array.from({length: 60}, (_, index) => `Item ${index + 10}x`);

inBrowser('a covered list', world => {
  async function reachedByTabKey(page) {
    const reached = [];
    for (let press = 0; press < 20; press++) {
      await page.keyboard.press('Tab');
      reached.push(...(await page.locator(':focus').allTextContents()));
    }
    return reached.join();
  }

  it.each([
    ['another tab', 'Count', 'Sign out'],
    ['a screen', 'Count', 'Not counted'],
    ["a product's card", 'Lookup', 'Sale price'],
  ])(
    'under %s is out of reach of the Tab key, and comes back as it was left',
    async (cover, tab, onCover) => {
      await addOrderOf(world.company, NAMES);
      const page = await world.phone(
        await world.company.addUser(['count', 'lookup']),
      );
      const rows = page.getByRole('button', {name: /^Item/});
      const row = rows.filter({hasText: 'Item 19x'});
      await openTab(page, tab);
      await row.evaluate(element => element.scrollIntoView());
      await see(page, 'Item 28x');
      const place = await row.boundingBox();

      const byTab = cover === 'another tab';
      await (byTab ? openTab(page, 'Settings') : row.tap());
      await see(page, onCover);
      expect(await reachedByTabKey(page)).not.toContain('In stock:');

      await (byTab ? openTab(page, tab) : button(page, 'Back').tap());
      await row.waitFor();
      expect(await row.boundingBox()).toEqual(place);
      expect(await rows.count()).toBeLessThan(35);
      expect(await reachedByTabKey(page)).toContain('In stock:');
    },
  );
});
