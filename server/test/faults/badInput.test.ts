import fc from 'fast-check';
import {sql} from 'kysely';
import {beforeEach, expect, test} from 'vitest';
import {ROUTES} from '../access/routes';
import {seed} from '../access/seed';
import {onEachDatabase} from '../support';
import {awkward, fieldsOf, forbidden, withValue} from './badValues';

const UNKNOWN_ID = '52242697-12d8-46cf-9313-039dec2f9309';

/** Cursors in the forms that the server writes, with content that it never would. */
const FORGED_CURSORS = [
  '999999999999999-ab',
  ...[
    'x',
    'x'.repeat(36) + '2026-01-01',
    ...[
      '',
      'a\u0000',
      '1e999999',
      '2026-02-30',
      '2026-01-01 00:00+99',
      '2026-01-01 00:00 No/Where',
    ].map(key => UNKNOWN_ID + key),
  ].map(text => Buffer.from(text).toString('base64url')),
];

onEachDatabase("bad input, made from each route's schema", server => {
  let owner;
  let records;
  let tables;
  beforeEach(async () => {
    const company = await server.newCompany();
    owner = company.owner;
    tables = await server.db.introspection.getTables();
    records = await seed(company, 'Ours');
  });

  /** Each route that takes input, with its fields and a way to call it with some of them replaced. */
  const routes = () =>
    server.app.routeTable.flatMap(({method, url, schema = {}}) => {
      const name = `${method} ${url}`;
      const {params, querystring: query, body} = schema;
      const fields = fieldsOf({properties: {params, query, body}}).filter(
        ({path}) => path.length > 1,
      );
      return fields.length > 0
        ? {name, fields, call: (...changes) => call(name, changes)}
        : [];
    });

  function goodBody(name, record) {
    if (name === 'POST /auth/login') {
      return owner.credentials;
    }
    if (name.startsWith('PUT')) {
      return name.endsWith(':id') ? record : {items: [record]};
    }
    return ROUTES[name].body?.(record);
  }

  async function call(name, changes) {
    const [method, url] = name.split(' ');
    const record = records[ROUTES[name]?.on];
    const {params, query, body} = changes.reduce(
      (input, [path, value]) => withValue(input, path, value),
      {
        params: {id: record?.id, lineId: record?.lines?.[0].id},
        body: goodBody(name, record),
      },
    );
    const path = url.replace(
      /:(\w+)/g,
      (_all, key) => encodeURIComponent(params[key]) || '-',
    );
    const {status} = await owner.send(
      method,
      `${path}?${new URLSearchParams(query)}`,
      body,
    );
    return {
      status,
      said: `${status} for ${name} ${JSON.stringify(changes).slice(0, 200)}`,
    };
  }

  async function checksums() {
    const {rows} = await sql`${sql.join(
      tables.map(
        ({name}) =>
          sql`select ${sql.lit(name)} as name, sum(hashtext(t::text)) from ${sql.table(name)} t`,
      ),
      sql` union all `,
    )} order by 1`.execute(server.db);
    return rows;
  }

  test('what a schema rules out gets 400 and changes nothing', async () => {
    const before = await checksums();
    const replies = [];
    for (const route of routes()) {
      for (const {path, schema} of route.fields) {
        // In a URL everything is text, so only text and numbers can be wrong.
        const values = forbidden(schema).filter(
          value =>
            path[0] === 'body' ||
            typeof value === (schema.type === 'string' ? 'string' : 'number'),
        );
        for (const value of values) {
          replies.push(await route.call([path, value]));
        }
      }
    }
    expect(replies.length).toBeGreaterThan(1_000);
    expect(
      replies.filter(({status}) => status !== 400).map(({said}) => said),
    ).toEqual([]);
    expect(await checksums()).toEqual(before);
  });

  test('no edge value, unknown id or foreign id gives a 500, alone or in seeded mixes', async () => {
    const foreign = await (await server.newCompany()).addOrder();
    const ids = [
      UNKNOWN_ID,
      records.customers.id,
      foreign.id,
      foreign.customer_id,
      foreign.lines[0].id,
      foreign.lines[0].product_id,
    ];
    const faults = [];
    let before = await checksums();
    for (const route of routes()) {
      const singles = route.fields.flatMap(({path, schema}) =>
        [
          ...awkward(schema, ids),
          ...(path[1] === 'cursor' ? FORGED_CURSORS : []),
        ].map(value => [path, value]),
      );
      const mixes = fc.sample(
        fc.array(fc.constantFrom(...singles), {minLength: 2, maxLength: 4}),
        {seed: 1, numRuns: 8},
      );
      for (const changes of [...singles.map(single => [single]), ...mixes]) {
        const {status, said} = await route.call(...changes);
        if (status >= 500) {
          faults.push(said);
        }
        const after = route.name.startsWith('GET') ? null : await checksums();
        if ([400, 404].includes(status) && before && after) {
          expect(after, said).toEqual(before);
        }
        before = after;
      }
    }
    expect(faults).toEqual([]);
  });
});
