import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  describe,
  expect,
} from 'vitest';
import {chromiumPath, launchChromium} from '../../scripts/lib/chromium';
import {startServer} from '../../server/test/support';
import {submitSignIn} from './phone';

export * from './audits';
export * from './orders';
export * from './phone';

const PHONE = {
  viewport: {width: 390, height: 844},
  hasTouch: true,
  isMobile: true,
};

/**
 * Runs a suite in Chromium against the real server and the built pages (`npm run build`,
 * or the folder in PAGES_DIR). Each test gets a fresh `world.company`, and fails if a
 * page throws or contacts another host.
 */
export function inBrowser(title, suite, serverOptions = {}) {
  describe.skipIf(!chromiumPath)(title, () => {
    let browser;
    let faults;

    const world = {
      server: undefined,
      company: undefined,

      /** A page in a browser profile of its own. `options` are Playwright's context options. */
      async open(path, options = {}) {
        const context = await browser.newContext({
          ...PHONE,
          baseURL: world.server.url,
          ...options,
        });
        context.setDefaultTimeout(20_000);
        context.on('weberror', event => faults.push(event.error().stack));
        context.on('request', request => {
          const {protocol, hostname} = new URL(request.url());
          if (protocol.startsWith('http') && hostname !== '127.0.0.1') {
            faults.push(`Contacted ${request.url()}`);
          }
        });
        const page = await context.newPage();
        await page.goto(path);
        return page;
      },

      /** The phone app, signed in as this user. */
      async phone(user, path = '/app/', options = {}) {
        const page = await world.open(path, options);
        await submitSignIn(page, user.credentials);
        await page.getByLabel('Company code').waitFor({state: 'detached'});
        return page;
      },
    };

    beforeAll(async () => {
      [browser, world.server] = await Promise.all([
        launchChromium(),
        startServer('embedded', {
          pagesDirectory: process.env.PAGES_DIR,
          ...serverOptions,
        }),
      ]);
    });
    beforeEach(async () => {
      faults = [];
      world.company = await world.server.newCompany();
    });
    afterEach(async () => {
      await Promise.all(browser.contexts().map(context => context.close()));
      expect(faults).toEqual([]);
    });
    afterAll(async () => {
      await browser.close();
      await world.server.close();
    });

    suite(world);
  });
}
