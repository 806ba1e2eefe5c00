import {can, type Page} from '@wfs/domain';
import {OfficeProduct, OfficeProductInput} from '@wfs/domain/schemas';
import {sql} from 'kysely';
import type {Actor} from '../../context';
import {
  alphabetically,
  holdsWords,
  readPage,
  type ListQuery,
} from '../../db/lists';
import type {Db} from '../../db/tables';
import type {Collection, Writable} from '../collection';
import {saveProducts} from './save';

export const products: Collection<OfficeProduct> &
  Writable<OfficeProductInput> = {
  name: 'products',
  item: OfficeProduct,
  input: OfficeProductInput,
  list: listProducts,
  save: saveProducts,
};

export const stock = sql<number>`(
  select sum(quantity)::bigint from stock_levels l
  where l.company_id = products.company_id and l.product_id = products.id)`;

const variants = sql<OfficeProduct['variants']>`array_to_json(array(
  select json_build_object(
    'id', v.id, 'attributes', v.attributes, 'barcode', v.barcode, 'stock', l.quantity)
  from variants v join stock_levels l on l.company_id = v.company_id and l.variant_id = v.id
  where v.company_id = products.company_id and v.product_id = products.id
  order by v.position))`;

function listProducts(
  db: Db,
  actor: Actor,
  query: ListQuery,
): Promise<Page<OfficeProduct>> {
  const select = db
    .selectFrom('products')
    .select(['id', 'name', 'sku', 'barcode', 'sale_price', 'min_stock'])
    .select(['has_variants', stock.as('stock'), variants.as('variants')])
    .$if(can(actor, 'view_cost'), all => all.select('purchase_price'))
    .where('company_id', '=', actor.company_id)
    .where(holdsWords('search_text', query.q));
  return readPage(select, query, alphabetically('products'));
}
