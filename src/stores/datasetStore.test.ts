import bundledDataset from '@assets/data/dataset.json';
import * as v from 'valibot';

import { datasetSchema } from '@/api/datasetSchema';
import { createDataset } from '@/testing/factories';
import { createFakeStorage } from '@/testing/fakeAdapters';

import { getDataset } from './datasetStore';
import { connectStorage } from './persistedStore';

test('validation keeps every field of the bundled dataset', () => {
  expect(v.parse(datasetSchema, bundledDataset)).toEqual(bundledDataset);
});

test('uses a cached dataset that is newer than the bundled one', () => {
  const cachedDataset = createDataset({ version: bundledDataset.version + 1 });
  connectStorage(createFakeStorage({ dataset: { cachedDataset } }));
  expect(getDataset()).toEqual(cachedDataset);
});

test('uses the bundled dataset after an app update overtakes the cache', () => {
  const cachedDataset = createDataset({ version: bundledDataset.version - 1 });
  connectStorage(createFakeStorage({ dataset: { cachedDataset } }));
  expect(getDataset()).toBe(bundledDataset);
});

test('uses the bundled dataset when the cache is corrupt', () => {
  connectStorage(createFakeStorage({ dataset: { cachedDataset: { version: 1e12 } } }));
  expect(getDataset()).toBe(bundledDataset);
});
