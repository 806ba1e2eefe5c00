import {button, see, submitSignIn} from '../support/phone';

/** Playwright's context options for an office computer. */
export const DESKTOP = {
  viewport: {width: 1366, height: 768},
  hasTouch: false,
  isMobile: false,
};

export const field = (page, label) =>
  page
    .getByLabel(label, {exact: true})
    .and(page.locator('input, textarea, select'));

export const link = (page, name) => page.getByRole('link', {name, exact: true});

const heading = (page, name) =>
  page.getByRole('heading', {name, exact: true, level: 1});

/** The table row that holds this text. */
export const row = (page, text) => page.locator('tbody tr', {hasText: text});

/** A permission's box on the user form, by the label that the app shows, such as "Orders". */
export const permission = (page, label) =>
  page.getByRole('checkbox', {name: label, exact: true});

/** Signs in on a page that has /desk/ open. */
export async function signInAtDesk(page, credentials) {
  await submitSignIn(page, credentials);
  await page.getByRole('menuitem', {name: 'Orders', exact: true}).waitFor();
}

/** The desk in a window of its own, for a suite that runs `inBrowser`. */
export async function openDesk(
  world,
  user = world.company.owner,
  route = '/',
  options = {},
) {
  const page = await world.open(`/desk/#${route}`, {...DESKTOP, ...options});
  await signInAtDesk(page, user.credentials);
  return page;
}

export async function openSection(page, name) {
  await page.getByRole('menuitem', {name, exact: true}).click();
  await heading(page, name).waitFor();
}

export async function openRecord(page, section, name) {
  await openSection(page, section);
  await link(page.locator('tbody'), name).click();
}

export async function startNew(page, section) {
  await openSection(page, section);
  await page.getByRole('link', {name: /^New /}).first().click();
  await button(page, 'Save').waitFor();
}

/** Types into fields by their labels, skipping those without a value. */
export async function fillIn(page, values) {
  for (const [label, value] of Object.entries(values)) {
    if (value !== undefined) {
      await field(page, label).fill(String(value));
    }
  }
}

/** Searches in a picker and takes the match of that name. */
export async function pick(page, label, name) {
  await field(page, label).fill(name);
  await page.getByRole('listbox').getByText(name).first().click();
}

/** Saves the open form, and waits until the server has it. */
export async function save(page) {
  await button(page, 'Save').click();
  await link(page, 'Go back').waitFor({state: 'detached'});
}

/** `permissions` are labels, such as "Orders" and "Driver". */
export async function addUser(
  page,
  {name, username, password, permissions = []},
) {
  await startNew(page, 'Users');
  await fillIn(page, {Name: name, Username: username, Password: password});
  for (const label of permissions) {
    await permission(page, label).check();
  }
  await save(page);
}

export async function addCustomer(page, {name, phone, address}) {
  await startNew(page, 'Customers');
  await fillIn(page, {Name: name, Phone: phone, Address: address});
  await save(page);
}

export async function addProduct(page, {name, sku, price, stock}) {
  await startNew(page, 'Products');
  await fillIn(page, {
    Name: name,
    SKU: sku,
    'Sale price': price,
    'Opening stock': stock,
  });
  await save(page);
}

/** Records go by their names, and `lines` are `{product, quantity?, price?}`. Ends on the order's page. */
export async function addOrder(page, {number, customer, driver, notes, lines}) {
  await startNew(page, 'Orders');
  await fillIn(page, {Number: number, Notes: notes});
  await pick(page, 'Customer', customer);
  if (driver) {
    await pick(page, 'Driver', driver);
  }
  for (const {product, quantity, price} of lines) {
    await pick(page, 'Add a product', product);
    await fillIn(page, {
      [`Quantity of ${product}`]: quantity,
      [`Unit price of ${product}`]: price,
    });
  }
  await save(page);
}

export async function openOrder(page, number) {
  await openRecord(page, 'Orders', number);
  await heading(page, `Order ${number}`).waitFor();
}

/** Waits until the open order shows a status, such as "Ready". */
export const seeStatus = (page, status) =>
  see(page.getByRole('status'), new RegExp(`^${status}$`));
