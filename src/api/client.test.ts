import * as v from 'valibot';

import { stubApi } from '@/testing/fakeApi';

import { requestJson } from './client';

function failRequestAfter(delayMs: number, timeout: number) {
  jest.useFakeTimers();
  stubApi({
    'GET /slow': () => {
      jest.advanceTimersByTime(delayMs);
      return 'offline';
    },
  });
  return requestJson(v.unknown(), { url: '/slow', timeout });
}

test('a network error at the end of the timeout is a timeout, as Android reports it', async () => {
  await expect(failRequestAfter(30_000, 30_000)).rejects.toMatchObject({ kind: 'timeout' });
});

test('a network error before the end of the timeout is offline', async () => {
  await expect(failRequestAfter(10_000, 30_000)).rejects.toMatchObject({ kind: 'offline' });
});
