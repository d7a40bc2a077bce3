import dataset from '../../assets/data/dataset.json';
import { createSampleEvents } from './sampleEvents';
import { createSampleCourse, SAMPLE_PLACES, SAMPLE_SHARE_ID } from './sampleCourse';
import { createSampleRanking } from './sampleRanking';

/** Response bodies by `METHOD /path`. A `*` matches one path segment. */
export const CANNED_RESPONSES: Record<string, unknown> = {
  'GET /data/version': { version: dataset.version },
  'GET /data/libraries': dataset,
  'GET /events': createSampleEvents(),
  'GET /places': SAMPLE_PLACES,
  'POST /courses': { shareId: SAMPLE_SHARE_ID },
  'GET /courses/*': createSampleCourse(),
  'GET /books': createSampleRanking(),
  'POST /assistant': {
    text: 'A canned answer from the fake server.',
    libraryIds: dataset.libraries.slice(0, 2).map(({ id }) => id),
  },
};
