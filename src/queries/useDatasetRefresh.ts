import { useQuery } from '@tanstack/react-query';

import { fetchDataset, fetchDatasetVersion } from '@/api/dataset';
import { cacheDataset, getDataset } from '@/stores/datasetStore';

export interface DatasetRefresh {
  /** True from a failed check until the next successful one. */
  isOutdated: boolean;
  isRefreshing: boolean;
  /** Resolves to whether the check succeeded. */
  refreshDataset: () => Promise<boolean>;
}

async function updateDataset(): Promise<number> {
  if ((await fetchDatasetVersion()) > getDataset().version) {
    const dataset = await fetchDataset();
    if (dataset.version > getDataset().version) {
      cacheDataset(dataset);
    }
  }
  return getDataset().version;
}

/** Checks for a newer dataset at launch, on reconnect and on foreground. */
export function useDatasetRefresh(): DatasetRefresh {
  const query = useQuery({ queryKey: ['dataset'], queryFn: updateDataset, retryOnMount: false });
  return {
    isOutdated: query.isError || query.errorUpdatedAt > query.dataUpdatedAt,
    isRefreshing: query.isFetching,
    refreshDataset: async () => (await query.refetch()).isSuccess,
  };
}
