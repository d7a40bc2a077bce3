import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { stringify } from 'csv-stringify/sync';
import { Document, visit } from 'yaml';

import { getKoreanDate } from '../../src/domain/koreanTime';
import type { Library } from '../../src/domain/library';
import { readJson } from '../sources/sourceFiles';
import { loadStations } from '../sources/stations';
import { loadBusStops } from './busStops';
import { EVENT_COLUMNS, pickEvents } from './events';
import { loadEvents } from './eventSources';
import { pickPlaces, PLACE_COLUMNS } from './places';
import { loadPlaces } from './placeSources';
import { loadProgramListings, pickPrograms, PROGRAM_COLUMNS } from './programs';
import { pickBusStops, pickStations, type TransitEntry } from './transit';

const DATASET_PATH = path.join(__dirname, '../../assets/data/dataset.json');
const CONTENT_DIRECTORY = path.join(__dirname, '../../server/content');

function writeCsv(fileName: string, rows: object[], columns: string[]): void {
  writeFileSync(path.join(CONTENT_DIRECTORY, fileName), stringify(rows, { header: true, columns }));
  console.log(`Wrote ${rows.length} rows to ${fileName}`);
}

function writeTransit(stopsByLibraryId: Record<string, TransitEntry[]>): void {
  // YAML 1.1, which the server reads, needs quotes around routes such as 08.
  const document = new Document(stopsByLibraryId, { aliasDuplicateObjects: false, version: '1.1' });
  document.commentBefore = ' The bus stops and rail stations near each library, by library id.';
  visit(document, {
    Map(key, node) {
      // Only a stop is an item of a sequence; flow style puts it on one line.
      if (typeof key === 'number') node.flow = true;
    },
  });
  writeFileSync(path.join(CONTENT_DIRECTORY, 'transit.yaml'), document.toString({ lineWidth: 0 }));
  console.log(`Wrote ${Object.values(stopsByLibraryId).flat().length} stops to transit.yaml`);
}

function buildContent(sourceDirectory: string): void {
  const { libraries } = readJson<{ libraries: Library[] }>(DATASET_PATH);
  const today = getKoreanDate(new Date());
  const stations = loadStations(sourceDirectory);
  const getBusStops = loadBusStops(sourceDirectory);
  const transitEntries = libraries.map((library) => [
    library.id,
    [...pickStations(stations, library), ...pickBusStops(getBusStops(library.region), library)],
  ]);
  const events = pickEvents(loadEvents(sourceDirectory), libraries, today);
  const programs = pickPrograms(loadProgramListings(sourceDirectory), libraries, today);
  const places = pickPlaces(loadPlaces(sourceDirectory), libraries);

  writeTransit(Object.fromEntries(transitEntries));
  writeCsv('events.csv', events, EVENT_COLUMNS);
  writeCsv('programs.csv', programs, PROGRAM_COLUMNS);
  writeCsv('places.csv', places, PLACE_COLUMNS);
}

const sourceDirectory = process.argv.at(2);
if (!sourceDirectory || !existsSync(sourceDirectory)) {
  console.error('Usage: npm run build:content -- <existing source directory>');
  process.exit(2);
}
buildContent(sourceDirectory);
