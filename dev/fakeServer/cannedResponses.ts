import dataset from '../../assets/data/dataset.json';

/** Response bodies by `METHOD /path`. A `*` matches one path segment. */
export const CANNED_RESPONSES: Record<string, unknown> = {
  'GET /data/version': { version: dataset.version },
  'GET /data/libraries': dataset,
};
