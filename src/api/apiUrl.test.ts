import Constants from 'expo-constants';

import { getApiUrl } from './apiUrl';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

test('a development build uses the machine that runs Metro', () => {
  jest.replaceProperty(Constants, 'expoConfig', { hostUri: 'workstation.local:8081' } as never);
  expect(getApiUrl()).toBe('http://workstation.local:8000');
});

test('a configured address takes precedence', () => {
  const extra = { apiUrl: 'https://example.org' };
  jest.replaceProperty(Constants, 'expoConfig', { hostUri: 'localhost:8081', extra } as never);
  expect(getApiUrl()).toBe('https://example.org');
});
