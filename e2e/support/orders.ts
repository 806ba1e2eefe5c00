/** An order with a line, and a product, for each name. */
export async function addOrderOf(company, names, fields = {}) {
  const products = await Promise.all(
    names.map(name => company.addProduct({name})),
  );
  return company.addOrder({
    lines: products.map(({id}) => ({product_id: id})),
    ...fields,
  });
}

/** The ready lines, as the office's program reads them. */
export async function readyAtTheOffice(company, order) {
  const {lines} = await company.owner.read(`/office/orders/${order.id}`);
  return lines.filter(line => line.ready).map(line => line.name);
}
