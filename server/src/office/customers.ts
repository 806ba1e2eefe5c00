import {foldText} from '@wfs/domain';
import {Customer, OfficeCustomerInput} from '@wfs/domain/schemas';
import {sql} from 'kysely';
import {isSupportedCountry} from 'libphonenumber-js';
import type {Write} from '../context';
import {alphabetically, holdsWords, readPage} from '../db/lists';
import {isAnyOf} from '../db/rows';
import type {CustomerRow} from '../db/tables';
import {badInput} from '../errors';
import {refreshOpenOrders} from '../orders/update';
import type {Collection, WithId, Writable} from './collection';
import {nullable, nullableText, required} from './input';
import {saveRows} from './saveRows';

export const customers: Collection<Customer> & Writable<OfficeCustomerInput> = {
  name: 'customers',
  item: Customer,
  input: OfficeCustomerInput,

  list: (db, actor, query) =>
    readPage(
      db
        .selectFrom('customers')
        .selectAll()
        .where('company_id', '=', actor.company_id)
        .where(holdsWords('search_text', query.q)),
      query,
      alphabetically('customers'),
    ),

  save: async (write, items) => {
    const edits = await saveRows(write, 'customers', items, (input, stored) =>
      buildCustomer(write, input, stored),
    );
    const updated = edits.flatMap(({before}) => before?.id ?? []);
    if (updated.length > 0) {
      await refreshOpenOrders(write, isAnyOf('customer_id', updated));
    }
    const renamed = edits.flatMap(({before, after}) =>
      before && before.search_text !== after.search_text ? after.id : [],
    );
    if (renamed.length > 0) {
      await renameInOrderSearch(write, renamed);
    }
  },
};

function buildCustomer(
  {actor}: Write,
  input: WithId<OfficeCustomerInput>,
  stored?: CustomerRow,
): CustomerRow {
  const name = required('name', input.name ?? stored?.name).trim();
  const country = nullableText(input.country?.toUpperCase(), stored?.country);
  if (country && !isSupportedCountry(country)) {
    throw badInput(
      'country',
      'must be an ISO country code, such as "DE" or "GB".',
    );
  }
  return {
    company_id: actor.company_id,
    id: input.id,
    name,
    phone: nullableText(input.phone, stored?.phone),
    address: nullableText(input.address, stored?.address),
    country,
    lat: nullable(input.lat, stored?.lat),
    lng: nullable(input.lng, stored?.lng),
    search_text: foldText(name),
  };
}

async function renameInOrderSearch(
  {db, actor}: Write,
  ids: string[],
): Promise<void> {
  const searchText = sql`split_part(o.search_text, chr(10), 1) || chr(10) || c.search_text`;
  await sql`
    update orders o set search_text = ${searchText} from customers c
    where c.company_id = ${actor.company_id} and ${isAnyOf('c.id', ids)}
      and o.company_id = c.company_id and o.customer_id = c.id`.execute(db);
}
