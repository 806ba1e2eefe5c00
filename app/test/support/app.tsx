import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import App from '../../App';
import {wrap} from '../../src/features/storage/envelope';
import {defaultServerUrl} from '../../src/platform/server';
import {services} from '../../src/store/services';
import {createFakeServer} from '../fake';

/** The running test's server. Importing this file gives each test a new one, an empty phone and fake timers. */
export const fake = {} as ReturnType<typeof createFakeServer>;

/** Every toast of the running test. */
export const toasts = [];

const wakers = new Set<() => void>();
const {toast} = services;

beforeEach(async () => {
  jest.useFakeTimers();
  Object.assign(fake, createFakeServer());
  toasts.length = 0;
  Object.assign(services, {
    fetch: fake.fetch,
    openSocket: fake.openSocket,
    toast: notice => toasts.push(notice) && toast(notice),
    onWake: listener => wakers.add(listener) && (() => wakers.delete(listener)),
  });
  await Promise.all([
    services.queueStorage.clear(),
    services.cacheStorage.clear(),
    services.keystore.clear(),
  ]);
});

const spies = [];

afterEach(() => {
  spies.splice(0).forEach(spy => spy.mockRestore());
  expect(fake.faults).toEqual([]);
});

/** Records the calls of a function or a component until the test ends. */
export function spyOn(module, name) {
  spies.push(jest.spyOn(module, name));
  return spies.at(-1);
}

/** Lets this much time go by, and whatever is due in it happen. */
export const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Starts the app with what the phone has stored, from a link such as `orders/<id>` if given. */
export async function launchApp(link?: string) {
  Linking.getInitialURL.mockResolvedValue(
    link ? `warehousefieldsales://app/${link}` : null,
  );
  render(<App />);
  await pass(200);
  await pass(300);
}

/** Starts the app on a phone where this user is signed in. */
export async function openAppAs(user, link?: string) {
  await services.keystore.write(
    wrap({...fake.as(user).session, server: defaultServerUrl}, 1),
  );
  await launchApp(link);
}

export async function restartApp(link?: string) {
  screen.unmount();
  await launchApp(link);
}

/** The app returns to the foreground. */
export async function wake() {
  await act(async () => wakers.forEach(listener => listener()));
  await pass();
}

/** Switches the network, and lets the app notice. */
export async function setOnline(online: boolean) {
  fake.setOnline(online);
  await wake();
  await pass(1_000);
}

/** Does something on the server, and lets the app hear of it. */
export async function meanwhile(change: () => unknown) {
  await act(async () => change());
  await pass();
}

/** Presses a control, and waits long enough for the next press not to count as a bounce. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, {name}));
  await pass(400);
}

export async function type(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pass(300);
}

export const tabNames = () =>
  screen.getAllByRole('tab').map(tab => tab.props.accessibilityLabel);

export async function cachedText() {
  const {cacheStorage} = services;
  return JSON.stringify(
    await cacheStorage.getMany(await cacheStorage.getAllKeys()),
  );
}
