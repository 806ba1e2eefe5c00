import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {onEachDatabase} from './support';
import {watchFeed} from './support/field';

onEachDatabase('the ledger', server => {
  let company, owner, entry;
  beforeEach(async () => {
    company = await server.newCompany();
    owner = company.owner;
    entry = {
      customer_id: (await company.addCustomer({name: 'Café Nord'})).id,
      amount: '12.5',
    };
  });
  const ids = async path =>
    (await owner.read(`/office/${path}`)).items.map(item => item.id);

  describe.each([
    ['receivables', {due_date: '2026-06-01'}, {paid: false}],
    ['cheques', {due_date: '2026-06-01'}, {status: 'pending'}],
    [
      'payments',
      {paid_at: '2026-06-01T12:00:00+02:00'},
      {paid_at: '2026-06-01T10:00:00.000Z'},
    ],
  ])('%s', (ledger, own, stored) => {
    test('an update keeps what it omits, and a resend changes nothing', async () => {
      const feed = await watchFeed(owner);
      const saved = await company.save(ledger, {...entry, ...own});
      expect(saved).toMatchObject({
        ...own,
        ...stored,
        amount: '12.50',
        customer_name: 'Café Nord',
      });

      expect(
        await company.save(ledger, {id: saved.id, ...entry, ...own}),
      ).toEqual(saved);
      expect(await company.save(ledger, {id: saved.id, amount: '7'})).toEqual({
        ...saved,
        amount: '7.00',
      });
      expect(await feed()).toEqual([`${ledger} created`, `${ledger} updated`]);
    });

    test("a search looks at the customer's name", async () => {
      const {id} = await company.save(ledger, {...entry, ...own});
      expect(await ids(`${ledger}?q=cafe`)).toEqual([id]);
      expect(await ids(`${ledger}?q=hotel`)).toEqual([]);
    });

    test("a batch with another company's customer stores nothing", async () => {
      const foreign = await (await server.newCompany()).addCustomer();
      const items = [entry, {...entry, customer_id: foreign.id}].map(item => ({
        id: randomUUID(),
        ...item,
        ...own,
      }));
      expect(await owner.put(`/office/${ledger}`, {items})).toMatchObject({
        status: 400,
        body: {field: 'items.1.customer_id'},
      });
      expect(await ids(ledger)).toEqual([]);
    });
  });

  test.each([
    ['receivables', {paid: true}, 'unpaid', 'paid'],
    ['cheques', {status: 'cleared'}, 'pending', 'cleared'],
  ])(
    '%s are filtered by status',
    async (ledger, settle, openStatus, settledStatus) => {
      const due = {...entry, due_date: '2026-06-01'};
      const open = await company.save(ledger, due);
      const settled = await company.save(ledger, {...due, ...settle});
      expect(await ids(`${ledger}?status=${openStatus}`)).toEqual([open.id]);
      expect(await ids(`${ledger}?status=${settledStatus}`)).toEqual([
        settled.id,
      ]);
    },
  );
});
