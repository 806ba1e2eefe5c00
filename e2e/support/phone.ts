export const button = (page, name) =>
  page.getByRole('button', {name, exact: true});

export const lineRow = (page, name, state = {}) =>
  page.getByRole('checkbox', {name, ...state});

/** Waits until the text is on screen. */
export const see = (page, text, options = {}) =>
  page.getByText(text).filter({visible: true}).first().waitFor(options);

export async function submitSignIn(page, {company_code, username, password}) {
  await page.getByLabel('Company code').fill(company_code);
  await page.getByLabel('Username').fill(username);
  await page.getByLabel('Password').fill(password);
  await button(page, 'Sign in').click();
}

/** Opens a tab, also one behind More. */
export async function openTab(page, name) {
  await page.getByRole('tablist').waitFor();
  const tab = page.getByRole('tab', {name, exact: true});
  if (await tab.isVisible()) {
    await tab.click();
  } else {
    await page.getByRole('tab', {name: 'More'}).click();
    await button(page.getByRole('dialog'), name).click();
  }
}

/** Chromium's offline mode lapses during a reload, for the old page and the new. */
function guardFetch() {
  const send = window.fetch;
  window.fetch = (...request) =>
    sessionStorage.airplane === 'true'
      ? Promise.reject(new TypeError('Failed to fetch'))
      : send(...request);
}

/** Cuts the network once the app is installed, so that a reload still finds it. */
export async function airplaneMode(page, on) {
  if (on) {
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await page.evaluate(guardFetch);
    await page.addInitScript(guardFetch);
  }
  await page.evaluate(value => (sessionStorage.airplane = value), on);
  await page.context().setOffline(on);
}
