export interface CoverDesign {
  clothColor: string;
  /** SVG paths in COVER_VIEW_BOX: a tone-on-tone shape, and a foil accent above it. */
  shadePath: string;
  accentPath: string;
}

export const COVER_VIEW_BOX = '0 0 100 146';
export const COVER_HEIGHT_RATIO = 1.46;
export const COVER_INK = '#FBF3E4';
export const COVER_FOIL = '#EBC98B';

/** COVER_INK has a contrast of at least 4.5 on each. */
const CLOTH_COLORS = [
  '#35506B',
  '#A1452F',
  '#3F6B55',
  '#7A4526',
  '#38707C',
  '#6B4A66',
  '#94501F',
  '#4A4A6E',
  '#66662F',
];

function drawCircle(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

function drawSparkle(x: number, y: number, size: number): string {
  const corner = `Q${x} ${y}`;
  return `M${x} ${y - size}${corner} ${x + size} ${y}${corner} ${x} ${y + size}${corner} ${x - size} ${y}${corner} ${x} ${y - size}Z`;
}

const MOTIFS = [
  {
    shadePath: 'M0 128Q24 104 52 124Q76 110 100 120V146H0Z',
    accentPath: 'M76 88a10 10 0 1 0 9 14a9 9 0 0 1-9-14Z',
  },
  {
    shadePath: 'M0 122q12.5-9 25 0t25 0t25 0t25 0V146H0Z',
    accentPath: 'M62 93v19h-13ZM65 99l9 13h-9ZM49 115h26l-5 5h-16Z',
  },
  {
    shadePath: 'M0 146V132L28 102L50 126L68 110L100 138V146Z',
    accentPath: drawCircle(78, 98, 6),
  },
  {
    shadePath: 'M32 146V118a22 22 0 0 1 44 0V146Z',
    accentPath: drawSparkle(54, 119, 9),
  },
  {
    shadePath: 'M0 146V130H18V118L29 108L40 118V126H52V112H68V124L79 114L90 124V132H100V146Z',
    accentPath: `M26 120h6v7h-6ZM57 118h6v7h-6Z${drawSparkle(82, 98, 5)}`,
  },
  {
    shadePath: drawCircle(84, 138, 42),
    accentPath: 'M58 130Q55 108 80 104Q82 128 61 128L72 114Z',
  },
  {
    shadePath: 'M0 134Q50 112 100 134V146H0Z',
    accentPath: drawSparkle(34, 108, 5) + drawSparkle(58, 98, 7) + drawSparkle(80, 112, 4),
  },
];

/** The list lengths are coprime, so that colors and motifs combine in every way. */
export function getCoverDesign(isbn: string): CoverDesign {
  const seed = Number(isbn.replace(/\D/g, ''));
  return { clothColor: CLOTH_COLORS[seed % CLOTH_COLORS.length], ...MOTIFS[seed % MOTIFS.length] };
}
