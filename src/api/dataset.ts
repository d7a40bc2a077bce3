import type { Dataset } from '@/domain/library';

import { requestJson } from './client';
import { datasetSchema, datasetVersionSchema } from './datasetSchema';

export async function fetchDatasetVersion(): Promise<number> {
  const { version } = await requestJson(datasetVersionSchema, { url: '/data/version' });
  return version;
}

export function fetchDataset(): Promise<Dataset> {
  return requestJson(datasetSchema, { url: '/data/libraries' });
}
