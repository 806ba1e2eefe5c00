import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {dependencies, name, version} from '../package.json';
import {fromRoot} from '../scripts/lib/tools';
import * as desk from './desk/support';
import {button, inBrowser, lineRow, see} from './support';
import {installPackage} from './support/installed';

const INSTALL_TIMEOUT_MS = 600_000;

let installed;
beforeAll(async () => {
  installed = await installPackage();
}, INSTALL_TIMEOUT_MS);
afterAll(() => installed.remove());

/** Each library in a folder's lock file, as name@version. */
function librariesIn(folder) {
  const {packages} = JSON.parse(
    readFileSync(join(folder, 'package-lock.json'), 'utf8'),
  );
  return Object.entries(packages)
    .filter(([path]) => path !== '' && path !== `node_modules/${name}`)
    .map(
      ([path, entry]) =>
        `${path.split('node_modules/').at(-1)}@${entry.version}`,
    );
}

describe('the installed package', () => {
  test('brings neither React nor React Native', () => {
    const libraries = librariesIn(installed.folder);

    expect(libraries).toContain(`fastify@${dependencies.fastify}`);
    expect(libraries.filter(library => library.includes('react'))).toEqual([]);
  });

  // An install ignores our lock file, so a library that has dependencies belongs in bundleDependencies.
  test('brings only the versions that were tested', () => {
    const tested = librariesIn(fromRoot());

    expect(
      librariesIn(installed.folder).filter(
        library => !tested.includes(library),
      ),
    ).toEqual([]);
  });

  test('tells its version', async () => {
    expect(await installed.run(['--version'])).toBe(`${version}\n`);
  });

  test.each(['demo', 'init', 'serve', 'backup', 'restore', 'reset-password'])(
    'lists and explains %s',
    async command => {
      expect(await installed.run(['--help'])).toContain(`\n  ${command} `);
      expect(await installed.run([command, '--help'])).toContain(
        `Usage: warehouse-field-sales ${command}`,
      );
    },
  );
});

inBrowser('the installed package in use', world => {
  test('a new business enters an order at the desk, prepares it in the app, and sees it Ready', async () => {
    await installed.run(
      'init --code ACME --name Acme --currency EUR --country DE --time-zone Europe/Berlin --owner anna'.split(
        ' ',
      ),
      {OWNER_PASSWORD: 'a long password'},
    );
    const url = await installed.start('serve');

    const office = await world.open(`${url}/desk/`, desk.DESKTOP);
    await desk.signInAtDesk(office, {
      company_code: 'ACME',
      username: 'anna',
      password: 'a long password',
    });
    const picker = {username: 'piet', password: 'another password'};
    await desk.addUser(office, {
      name: 'Piet',
      ...picker,
      permissions: ['Orders'],
    });
    await desk.addCustomer(office, {
      name: 'Corner Café',
      phone: '030 23125 101',
    });
    await desk.addProduct(office, {
      name: 'Oat milk',
      sku: 'OAT-1',
      price: '12,50',
      stock: 40,
    });
    await desk.addOrder(office, {
      number: '1001',
      customer: 'Corner Café',
      lines: [{product: 'Oat milk', quantity: 4}],
    });
    await see(office, /Total\s+€50\.00/);

    const phone = await world.phone(
      {credentials: {company_code: 'acme', ...picker}},
      url,
    );
    await phone.getByRole('button', {name: '1001'}).tap();
    await lineRow(phone, 'Oat milk').tap();

    await desk.seeStatus(office, 'Ready');
    expect(await desk.row(office, 'Oat milk').innerText()).toContain('Piet');
  });

  test('the demo signs a sample user in with one tap', async () => {
    const phone = await world.open(await installed.start('demo'));
    await phone.getByRole('button', {name: /warehouse/i}).tap();
    await phone
      .getByRole('button', {name: /Preparing.*0 of \d ready/})
      .first()
      .tap();
    await button(phone, 'Prepare all').tap();

    await see(phone, /^Ready$/);
    expect(await lineRow(phone, '', {checked: false}).count()).toBe(0);
  });
});
