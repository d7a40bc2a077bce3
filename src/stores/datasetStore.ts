import bundledDatasetJson from '@assets/data/dataset.json';
import * as v from 'valibot';

import { datasetSchema } from '@/api/datasetSchema';
import type { Dataset, Library } from '@/domain/library';

import { createPersistedStore } from './persistedStore';

// A test validates the bundled file, so that launch does not have to.
const bundledDataset = bundledDatasetJson as Dataset;

interface DatasetState {
  cachedDataset: Dataset | null;
}

const useDatasetStore = createPersistedStore<DatasetState>({
  key: 'dataset',
  schema: v.object({ cachedDataset: v.nullable(datasetSchema) }),
  initialState: { cachedDataset: null },
});

function selectNewerDataset({ cachedDataset }: DatasetState): Dataset {
  return cachedDataset && cachedDataset.version > bundledDataset.version
    ? cachedDataset
    : bundledDataset;
}

export function getDataset(): Dataset {
  return selectNewerDataset(useDatasetStore.getState());
}

export function useDataset(): Dataset {
  return useDatasetStore(selectNewerDataset);
}

/** Returns undefined for a library that has left the catalog. */
export function useLibrary(libraryId: string | undefined): Library | undefined {
  return useDataset().libraries.find((library) => library.id === libraryId);
}

export function cacheDataset(dataset: Dataset): void {
  useDatasetStore.setState({ cachedDataset: dataset });
}
