import dataset from '../../assets/data/dataset.json';

/** Response bodies by `METHOD /path`. A `*` matches one path segment. */
export const CANNED_RESPONSES: Record<string, unknown> = {
  'GET /data/version': { version: dataset.version },
  'GET /data/libraries': dataset,
  'POST /assistant': {
    text: 'A canned answer from the fake server.',
    libraryIds: dataset.libraries.slice(0, 2).map(({ id }) => id),
  },
};
