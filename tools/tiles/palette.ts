import { MAP_BACKGROUNDS } from '../../src/domain/mapTiles';

const LIGHT_PALETTE = {
  ...MAP_BACKGROUNDS.light,
  neighborLand: '#E6DFD1',
  forest: '#DADFC1',
  park: '#D5DDBC',
  sand: '#F3E6C2',
  campus: '#EADDC5',
  airport: '#E0D6C5',
  boundary: '#BFAE9A',
  rail: '#BDB09E',
  minorRoad: '#FDF9F2',
  road: '#FDF9F2',
  motorway: '#E7C899',
  halo: '#F8F2E6',
  stationRing: '#FDF9F2',
  placeText: '#40362D',
  mutedText: '#66594B',
  stationText: '#2F2822',
  parkText: '#4A6238',
  waterText: '#37626A',
  landmarkText: '#87532B',
};

export type Palette = Record<keyof typeof LIGHT_PALETTE, string>;

const DARK_PALETTE: Palette = {
  ...MAP_BACKGROUNDS.dark,
  neighborLand: '#1D1B18',
  forest: '#21281E',
  park: '#242E21',
  sand: '#332D21',
  campus: '#29231D',
  airport: '#302B26',
  boundary: '#5C5145',
  rail: '#544B41',
  minorRoad: '#3A342D',
  road: '#4A4238',
  motorway: '#614C35',
  halo: '#1B1815',
  stationRing: '#BDB3A3',
  placeText: '#DDD2C1',
  mutedText: '#ADA496',
  stationText: '#E9DFD0',
  parkText: '#9DB78A',
  waterText: '#82AEB5',
  landmarkText: '#D3A87E',
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };
