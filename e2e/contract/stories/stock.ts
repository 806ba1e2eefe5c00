import {randomUUID} from 'node:crypto';
import {bothAgreeOn} from '../support';

bothAgreeOn('products and counts', async ({office, signIn}) => {
  const carl = await signIn('carl', ['count']);
  const red = {
    id: randomUUID(),
    attributes: {color: 'Red'},
    barcode: '036000291452',
    stock: 10,
  };
  const apron = await office.saveProduct({name: 'Apron', variants: [red]});
  const count = fields =>
    carl.write('/counts', {
      product_id: apron.id,
      variant_id: red.id,
      counted: 4,
      previous: 10,
      ...fields,
    });

  await carl.get('/products?q=APRON');
  await carl.get('/products?barcode=0036000291452');
  await carl.get('/products?barcode=1');
  const {next} = await carl.get('/products/changes');

  const once = {client_id: randomUUID()};
  await count(once);
  await count(once);
  await count({counted: 5});
  await carl.get(`/products/changes?cursor=${next}`);
});
