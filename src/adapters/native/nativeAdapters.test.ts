import NetInfo from '@react-native-community/netinfo';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import * as MailComposer from 'expo-mail-composer';
import * as Sharing from 'expo-sharing';
import { Appearance, BackHandler, Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { linking } from './linking';
import { location } from './location';
import { mail } from './mail';
import { network } from './network';
import { sharing } from './sharing';
import { storage } from './storage';
import { systemUi } from './systemUi';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-linking');
jest.mock('expo-location');
jest.mock('expo-mail-composer');
jest.mock('expo-sharing');
jest.mock('expo-splash-screen');
jest.mock('expo-system-ui');
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

describe('location', () => {
  const position = { coords: { latitude: 37.5, longitude: 127 } } as Location.LocationObject;

  test.each([
    [{ granted: true, status: 'granted', android: { accuracy: 'coarse' } }, 'granted'],
    [{ granted: false, status: 'undetermined', canAskAgain: true }, 'undetermined'],
    [{ granted: false, status: 'denied', canAskAgain: true }, 'denied'],
    [{ granted: false, status: 'denied', canAskAgain: false }, 'blocked'],
  ])('maps the permission %j to %s', async (response, expected) => {
    jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(response as never);
    expect(await location.getPermission()).toBe(expected);
  });

  test('uses a recent position without waiting for a new one', async () => {
    jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(position);
    expect(await location.getPosition()).toEqual({ lat: 37.5, lng: 127 });
  });

  test('rejects when no position arrives before the timeout', async () => {
    jest.useFakeTimers();
    jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(null);
    jest.mocked(Location.getCurrentPositionAsync).mockReturnValue(new Promise(() => undefined));
    const assertion = expect(location.getPosition()).rejects.toThrow('No position within');
    await jest.runAllTimersAsync();
    await assertion;
  });
});

describe('linking', () => {
  test('treats a rejected scheme query as a missing app', async () => {
    jest.mocked(Linking.canOpenURL).mockRejectedValue(new Error('Undeclared scheme.'));
    expect(await linking.canOpenUrl('nmap://')).toBe(false);
  });

  test('passes on a URL that opens while the app runs', () => {
    const listener = jest.fn();
    linking.subscribe(listener);
    jest.mocked(Linking.addEventListener).mock.lastCall![1]({ url: 'chaekgil://c/abc' });
    expect(listener).toHaveBeenCalledWith('chaekgil://c/abc');
  });
});

describe('sharing', () => {
  test('sends the link inside the message', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await sharing.shareLink({ title: 'Day out', url: 'https://example.org/c/abc' });
    expect(share.mock.lastCall![0].message).toBe('Day out\nhttps://example.org/c/abc');
  });

  test.each(['/tmp/a.png', 'file:///tmp/a.png'])(
    'shares the capture %s as a file URL',
    async (path) => {
      jest.mocked(captureRef).mockResolvedValue(path);
      await sharing.shareView({ current: null }, 'Day out');
      expect(Sharing.shareAsync).toHaveBeenLastCalledWith(
        'file:///tmp/a.png',
        expect.objectContaining({ mimeType: 'image/png' }),
      );
    },
  );
});

describe('mail', () => {
  const message = { recipient: 'contact@example.org', subject: 'Subject', body: 'Body' };

  test('reports a device without a mail account', async () => {
    jest.mocked(MailComposer.isAvailableAsync).mockResolvedValue(false);
    expect(await mail.compose(message)).toBe('unavailable');
  });

  test.each([
    ['ios', 'sent', 'sent'],
    ['ios', 'cancelled', 'unconfirmed'],
    ['android', 'sent', 'unconfirmed'],
  ] as const)('on %s, the status %s means %s', async (platform, status, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.mocked(MailComposer.isAvailableAsync).mockResolvedValue(true);
    jest.mocked(MailComposer.composeAsync).mockResolvedValue({ status } as never);
    expect(await mail.compose(message)).toBe(expected);
  });
});

test('network treats an unknown connection state as online', () => {
  const listener = jest.fn();
  network.subscribe(listener);
  jest.mocked(NetInfo.addEventListener).mock.lastCall![0]({ isConnected: null } as never);
  expect(listener).toHaveBeenCalledWith(true);
});

test('storage returns what was stored', () => {
  storage.setItem('key', '값');
  expect(storage.getItem('key')).toBe('값');
});

describe('systemUi', () => {
  test('gives the color scheme back to the system', () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockReturnValue();
    systemUi.applyTheme('system', '#000000');
    expect(setColorScheme).toHaveBeenCalledWith('unspecified');
  });

  test('consumes the back action', () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    systemUi.subscribeToBackAction(jest.fn());
    expect(addEventListener.mock.lastCall![1]({} as never)).toBe(true);
  });
});
