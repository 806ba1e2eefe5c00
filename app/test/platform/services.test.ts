import NetInfo from '@react-native-community/netinfo';
import {AppState, Linking} from 'react-native';
import {setGenericPassword} from 'react-native-keychain';
import {keystore} from '../../src/platform/keystore';
import {openLink} from '../../src/platform/links';
import {cacheStorage, queueStorage} from '../../src/platform/storage';
import {onWake} from '../../src/platform/wake';

test('emptying the cache leaves the queue alone', async () => {
  await queueStorage.setItem('key', 'a tap');
  await cacheStorage.setItem('key', 'an order');
  await cacheStorage.removeMany(await cacheStorage.getAllKeys());

  expect(await queueStorage.getItem('key')).toBe('a tap');
});

describe('the keystore', () => {
  test('holds the session until it is cleared', async () => {
    await keystore.write('secret');
    expect(await keystore.read()).toBe('secret');

    await keystore.clear();
    expect(await keystore.read()).toBeNull();
  });

  test('keeps it on this device, behind no prompt', async () => {
    await keystore.write('secret');

    expect(setGenericPassword.mock.lastCall[2]).toEqual({
      service: expect.any(String),
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
  });

  test('reports a refused write', async () => {
    setGenericPassword.mockResolvedValueOnce(false);

    await expect(keystore.write('secret')).rejects.toThrow('refused');
  });
});

describe('waking', () => {
  test('NetInfo never probes a host', () => {
    const [[{reachabilityShouldRun}]] = NetInfo.configure.mock.calls;

    expect(reachabilityShouldRun()).toBe(false);
  });

  test('follows a return to the foreground', () => {
    const listener = jest.fn();
    onWake(listener);
    const [, report] = AppState.addEventListener.mock.lastCall;

    report('background');
    expect(listener).not.toHaveBeenCalled();
    report('active');
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('follows a change of network, but not of signal strength', () => {
    const listener = jest.fn();
    onWake(listener);
    const [report] = NetInfo.addEventListener.mock.lastCall;
    const wifi = {type: 'wifi', isConnected: true, isInternetReachable: true};

    report({...wifi, details: {strength: 80}});
    report({...wifi, details: {strength: 40}});
    expect(listener).not.toHaveBeenCalled();

    report({type: 'none', isConnected: false, isInternetReachable: false});
    report(wifi);
    report({...wifi, type: 'cellular'});
    expect(listener).toHaveBeenCalledTimes(3);
  });
});

test('a link is tried without asking first, and rejects when no app takes it', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

  await expect(openLink('geo:0,0?q=Berlin')).rejects.toThrow('No Activity');
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});
