import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AppState, Linking} from 'react-native';
import {phone, resetPhone} from 'react-native-vision-camera';
import {BarcodeScanner} from '../../src/platform/camera/BarcodeScanner';
import {PhotoCapture} from '../../src/platform/camera/PhotoCapture';

// Jest resolves files as iOS does, so the test chooses the reader.
let mockReader;
jest.mock('../../src/platform/camera/useCodeOutput', () => ({
  useCodeOutput: onFrame => mockReader.useCodeOutput(onFrame),
}));

const READERS = {
  iOS: {
    ...jest.requireActual('../../src/platform/camera/useCodeOutput'),
    report: (output, codes) =>
      output.onObjectsScanned(codes.map(value => ({type: 'ean-13', value}))),
  },
  Android: {
    ...jest.requireActual('../../src/platform/camera/useCodeOutput.android'),
    report: (output, codes) =>
      output.onBarcodeScanned(codes.map(rawValue => ({rawValue}))),
  },
};

const on = {
  onCode: jest.fn(),
  onPhoto: jest.fn(),
  onUnavailable: jest.fn(),
  onClose: jest.fn(),
};

const camera = () => screen.getByTestId('camera').props;
const button = name => screen.getByRole('button', {name});
const press = name => act(async () => fireEvent.press(button(name)));

async function open(Component, phoneState) {
  resetPhone(phoneState);
  render(<Component {...on} />);
  await act(async () => {});
}

function moveAppTo(state) {
  AppState.currentState = state;
  act(() =>
    AppState.addEventListener.mock.calls.forEach(([, tell]) => tell(state)),
  );
}

/** Holds these codes in view, at 25 frames a second. */
function show(codes, seconds) {
  for (let frame = 0; frame < seconds * 25; frame++) {
    mockReader.report(camera().outputs[0], codes);
    jest.advanceTimersByTime(40);
  }
}

async function typeCode(text) {
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText('Barcode'), text),
  );
  await press('Find');
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  AppState.currentState = 'active';
  mockReader = READERS.iOS;
});

describe.each([
  ['the scanner', BarcodeScanner],
  ['the delivery camera', PhotoCapture],
])('%s', (_name, Component) => {
  test('asks on first use, and opens once it is granted', async () => {
    await open(Component);

    expect(phone.timesAsked).toBe(1);
    expect(camera().isActive).toBe(true);
  });

  test.each([
    ['granted', {permission: 'authorized'}],
    ['denied', {permission: 'denied'}],
    ['pointless, with no camera', {device: undefined}],
  ])('does not ask when that is already %s', async (_why, phoneState) => {
    await open(Component, phoneState);

    expect(phone.timesAsked).toBe(0);
  });

  test('takes one no for an answer, though Android allows asking again', async () => {
    await open(Component, {permissionOnceAsked: 'not-determined'});

    expect(phone.timesAsked).toBe(1);
    expect(screen.queryByTestId('camera')).toBeNull();
  });

  test('rests while the app is in the background', async () => {
    await open(Component);

    moveAppTo('background');
    expect(camera().isActive).toBe(false);
    moveAppTo('active');
    expect(camera().isActive).toBe(true);
  });

  test('sets the torch only on a running camera, and again after a pause', async () => {
    await open(Component);
    expect(camera().torchMode).toBeUndefined();

    act(camera().onStarted);
    await press('Torch on');
    expect(camera().torchMode).toBe('on');

    act(camera().onStopped);
    expect(camera().torchMode).toBeUndefined();
    act(camera().onStarted);
    expect(camera().torchMode).toBe('on');

    await press('Torch off');
    expect(camera().torchMode).toBe('off');
  });

  test('leaves the torch out where there is none', async () => {
    await open(Component, {device: {hasTorch: false}});
    act(camera().onStarted);

    expect(camera().torchMode).toBeUndefined();
    expect(screen.queryByText(/Torch/)).toBeNull();
  });

  test('reports an error only while it keeps the camera from running', async () => {
    await open(Component);

    act(camera().onError);
    expect(screen.getByRole('alert')).toHaveTextContent(/did not start/);

    act(camera().onStarted);
    act(camera().onError);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('closes on Back', async () => {
    await open(Component);
    await press('Back');

    expect(on.onClose).toHaveBeenCalledTimes(1);
  });
});

describe.each(Object.keys(READERS))('scanning on %s', os => {
  beforeEach(() => {
    mockReader = READERS[os];
    return open(BarcodeScanner);
  });

  test('one code read many times a second gives one call', () => {
    show(['4006381333931'], 10);

    expect(on.onCode.mock.calls).toEqual([['4006381333931']]);
  });

  test('a code counts again after it has left the view, but not after a blur', () => {
    show(['A'], 1);
    show([], 1);
    show(['A'], 1);
    show(['B'], 3);
    show(['A'], 1);

    expect(on.onCode.mock.calls).toEqual([['A'], ['B'], ['A']]);
  });

  test('of the codes on one label, only the first readable one counts', () => {
    show([undefined, 'A', 'B'], 1);

    expect(on.onCode.mock.calls).toEqual([['A']]);
  });
});

describe('a typed code', () => {
  test.each([
    ['the camera is denied', {permissionOnceAsked: 'denied'}, /may not use/],
    ['there is no camera', {device: undefined}, /has no camera/],
  ])('and search remain when %s', async (_why, phoneState, message) => {
    await open(BarcodeScanner, phoneState);
    expect(screen.getByText(message)).toBeOnTheScreen();

    await typeCode(' 4006381333931 ');
    expect(on.onCode.mock.calls).toEqual([['4006381333931']]);

    await press('Back to search');
    expect(on.onClose).toHaveBeenCalledTimes(1);
  });

  test('stands in for a torn label, and cannot be blank', async () => {
    await open(BarcodeScanner);
    await press('Type the code');
    await typeCode('  ');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter the number/);
    expect(on.onCode).not.toHaveBeenCalled();

    await press('Use the camera');
    expect(camera().isActive).toBe(true);
  });

  test("gives way to the camera once it is allowed in the phone's settings", async () => {
    await open(BarcodeScanner, {permission: 'denied'});
    await press('Open phone settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);

    phone.permission = 'authorized';
    moveAppTo('active');
    expect(camera().isActive).toBe(true);
  });
});

describe('a delivery photo', () => {
  test('is taken once, by a running camera', async () => {
    await open(PhotoCapture);
    expect(button('Take photo')).toBeDisabled();

    act(camera().onStarted);
    await press('Take photo');
    await press('Take photo');
    expect(on.onPhoto.mock.calls).toEqual([['/cache/capture.jpg']]);
  });

  test('can be tried again after a failure', async () => {
    await open(PhotoCapture);
    act(camera().onStarted);
    phone.capture.mockRejectedValueOnce(new Error('No space left'));

    await press('Take photo');
    expect(screen.getByRole('alert')).toHaveTextContent(/was not taken/);

    await press('Take photo');
    expect(on.onPhoto).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['denied', {permissionOnceAsked: 'denied'}],
    ['denied', {permission: 'restricted'}],
    ['no_camera', {device: undefined}],
  ])(
    'is given up as %s, with nothing shown, for %j',
    async (reason, phoneState) => {
      await open(PhotoCapture, phoneState);
      screen.rerender(
        <PhotoCapture {...on} onUnavailable={why => on.onUnavailable(why)} />,
      );

      expect(on.onUnavailable.mock.calls).toEqual([[reason]]);
      expect(screen.toJSON()).toBeNull();
    },
  );
});
