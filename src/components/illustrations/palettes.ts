/** Colors that are the same in every palette. */
export const PIGMENTS = {
  ink: '#2A2422',
  paper: '#FBF2DF',
  paperShade: '#E8D7B8',
  lamplight: '#F6CB78',
  wood: '#7C4526',
  woodLight: '#B27A48',
  stone: '#CDBD9F',
  red: '#B04A32',
  navy: '#3C5A7A',
  gold: '#DDA43F',
  green: '#44755A',
} as const;

/** A season or time of day. */
export interface Palette {
  sky: string;
  sun: string;
  cloud: string;
  farHill: string;
  nearHill: string;
  ground: string;
  evergreen: string;
  foliage: string;
  water: string;
  deepWater: string;
  sand: string;
  roof: string;
  accent: string;
  /** A dark interior wall, or the night sky. */
  backdrop: string;
  backdropLight: string;
  /** A light interior wall. */
  wall: string;
}

const morning: Palette = {
  sky: '#F0D9B2',
  sun: '#E4985A',
  cloud: '#FAEED6',
  farHill: '#BDBB90',
  nearHill: '#869E76',
  ground: '#57785B',
  evergreen: '#3B5F48',
  foliage: '#6C9160',
  water: '#6AA0A2',
  deepWater: '#37707C',
  sand: '#DDBC88',
  roof: '#3A393C',
  accent: '#B8502F',
  backdrop: '#3F2B38',
  backdropLight: '#563B4B',
  wall: '#E9CFA6',
};

const summer: Palette = {
  sky: '#C9E1E0',
  sun: '#F5C468',
  cloud: '#F3F8F0',
  farHill: '#9CC2AC',
  nearHill: '#72A582',
  ground: '#4C8262',
  evergreen: '#2C5C49',
  foliage: '#8DB565',
  water: '#4F97A6',
  deepWater: '#2B6880',
  sand: '#E6CD9A',
  roof: '#33434E',
  accent: '#C4553A',
  backdrop: '#1F4247',
  backdropLight: '#2D595D',
  wall: '#BFD6CD',
};

const spring: Palette = {
  sky: '#F6DFD4',
  sun: '#F0AE86',
  cloud: '#FEF4EA',
  farHill: '#CFCBA8',
  nearHill: '#A5B884',
  ground: '#74955F',
  evergreen: '#4A7355',
  foliage: '#E59C9F',
  water: '#86B3B8',
  deepWater: '#52899A',
  sand: '#E8C9A2',
  roof: '#4A404B',
  accent: '#B9505A',
  backdrop: '#63302F',
  backdropLight: '#7E413C',
  wall: '#EDC6B8',
};

const autumn: Palette = {
  sky: '#E3DDB4',
  sun: '#D9693F',
  cloud: '#FDF6E4',
  farHill: '#E2BF7E',
  nearHill: '#CB9150',
  ground: '#94633A',
  evergreen: '#5A6339',
  foliage: '#C8562F',
  water: '#739E98',
  deepWater: '#416F72',
  sand: '#E3BE80',
  roof: '#42352F',
  accent: '#3F6B6A',
  backdrop: '#2E4032',
  backdropLight: '#415643',
  wall: '#CDD0A8',
};

const winter: Palette = {
  sky: '#B4C8DA',
  sun: '#FBEBC8',
  cloud: '#E7EFF4',
  farHill: '#8CA5BE',
  nearHill: '#D5E0E8',
  ground: '#EEF1F0',
  evergreen: '#365B5A',
  foliage: '#6D9090',
  water: '#5F8BAB',
  deepWater: '#3B6186',
  sand: '#DCD3C0',
  roof: '#343C4C',
  accent: '#B4453A',
  backdrop: '#24334F',
  backdropLight: '#34486B',
  wall: '#C2CFDC',
};

const dusk: Palette = {
  sky: '#E9A988',
  sun: '#FBDFA4',
  cloud: '#F4C6A4',
  farHill: '#BE8585',
  nearHill: '#8A6779',
  ground: '#564A63',
  evergreen: '#3A3A52',
  foliage: '#A4566A',
  water: '#83769B',
  deepWater: '#4F4E7A',
  sand: '#CE9C80',
  roof: '#332B3D',
  accent: '#9E3F44',
  backdrop: '#35305A',
  backdropLight: '#4A4376',
  wall: '#D9C3D2',
};

const night: Palette = {
  sky: '#3A5074',
  sun: '#F7E6B6',
  cloud: '#566C90',
  farHill: '#31456A',
  nearHill: '#2D4F5C',
  ground: '#254148',
  evergreen: '#172F38',
  foliage: '#47776F',
  water: '#2C4668',
  deepWater: '#1E3352',
  sand: '#9A9182',
  roof: '#191D2A',
  accent: '#C9693D',
  backdrop: '#4B3324',
  backdropLight: '#654631',
  wall: '#E5B98C',
};

const PALETTES = [morning, summer, dusk, spring, winter, autumn, night];

// Consecutive ids, which are neighbors in a list, get consecutive hashes and so different palettes.
export function hashSeed(seed: string): number {
  return [...seed].reduce((hash, character) => (hash * 10 + character.charCodeAt(0)) % 1e9, 0);
}

export function selectPalette(hash: number): Palette {
  return PALETTES[hash % PALETTES.length];
}
