import gazetteer from '../../assets/data/gazetteer.json';
import { MAX_KEYS_PER_PLACE, NO_PARENT, getPlaceKeys, getPlaceType } from './gazetteer';
import { isInKorea } from './geo';
import { REGIONS } from './library';
import { RAIL_LINES } from './railLines';

const { places, sortedKeyReferences } = gazetteer;

describe('the bundled gazetteer', () => {
  it.each(['name', 'alias'])('lists every %s key in the order of the current code', (group) => {
    const keysByPlace = places.map((place) => getPlaceKeys(place, group));
    const listedKeys = sortedKeyReferences[group].map(
      (reference) =>
        keysByPlace[Math.floor(reference / MAX_KEYS_PER_PLACE)][reference % MAX_KEYS_PER_PLACE],
    );

    expect(listedKeys).toEqual(keysByPlace.flat().sort());
  });

  it('starts with the regions, in the order of REGIONS', () => {
    expect(places.slice(0, REGIONS.length).map(([, , en]) => en.toLowerCase())).toEqual(REGIONS);
  });

  it('gives every other place a parent', () => {
    expect(places.slice(REGIONS.length).filter((place) => place[5] === NO_PARENT)).toEqual([]);
  });

  it('has no place outside Korea', () => {
    expect(places.filter(([, , , lat, lng]) => !isInKorea({ lat, lng }))).toEqual([]);
  });

  it('gives every station at least one line, all of them known', () => {
    const stations = places.filter((place) => getPlaceType(place) === 'station');

    expect(
      stations.filter(
        ([, , , , , , { lines }]) => !lines[0] || lines.some((line) => !RAIL_LINES[line]),
      ),
    ).toEqual([]);
  });

  it('links to the Open Database License', () => {
    expect(gazetteer.credits.join()).toContain('https://opendatacommons.org/licenses/odbl/');
  });
});
