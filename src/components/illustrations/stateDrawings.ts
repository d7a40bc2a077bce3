import { fillPath, strokePath, type Layer } from './layers';
import { drawArch, drawCircle, drawEllipse, drawRect, drawRoundedRect, drawSparkle } from './paths';

export const STATE_VIEW_BOX = '0 0 120 96';

export interface StateColors {
  line: string;
  paper: string;
  shade: string;
  accent: string;
}

function outlinePath(colors: StateColors, fill: string, d: string): Layer {
  return { d, fill, stroke: colors.line, strokeWidth: 2 };
}

function drawShadow(colors: StateColors): Layer {
  return fillPath(colors.shade, drawEllipse(60, 85, 46, 5));
}

function drawPin(x: number, tipY: number): string {
  return `M${x} ${tipY}c-7-8-12-13-12-20a12 12 0 0 1 24 0c0 7-5 12-12 20z`;
}

const OPEN_BOOK = 'M60 42Q42 31 18 36V78Q42 73 60 83Q78 73 102 78V36Q78 31 60 42zV83';

export const STATE_DRAWINGS = {
  search: (colors) => [
    drawShadow(colors),
    outlinePath(colors, colors.paper, 'M16 30L42 22L68 30L94 22V74L68 82L42 74L16 82z'),
    fillPath(colors.shade, 'M42 23.5L68 31.5V80.5L42 72.5z'),
    strokePath(colors.accent, 2.5, 'M24 68h.1M29 62h.1M36 59h.1M43 60h.1M50 60h.1'),
    strokePath(colors.accent, 7, 'M92 56L106 71'),
    outlinePath(colors, colors.paper, drawCircle(77, 39, 21)),
    strokePath(colors.accent, 2.5, 'M64 38a13 13 0 0 1 12-12'),
  ],
  offline: (colors) => [
    drawShadow(colors),
    outlinePath(colors, colors.shade, 'M74 36a13 13 0 0 1 25-4a10 10 0 0 1 1 20H80z'),
    outlinePath(colors, colors.paper, 'M32 70a16 16 0 0 1-2-32a23 23 0 0 1 45-2a17 17 0 1 1 5 34z'),
    strokePath(colors.line, 2.5, 'M39 47a22 22 0 0 1 30 0M45 54a13 13 0 0 1 18 0M54 61h.1'),
    strokePath(colors.paper, 8, 'M42 35L68 63'),
    strokePath(colors.accent, 3, 'M42 35L68 63'),
  ],
  error: (colors) => [
    drawShadow(colors),
    outlinePath(colors, colors.paper, OPEN_BOOK),
    strokePath(
      colors.line,
      2,
      'M27 47q13-2 24 3M27 56q13-2 24 3M27 65q7-1 13 0M69 59q11-5 24-3M69 68q6-3 13-3',
      0.45,
    ),
    fillPath(colors.accent, drawCircle(90, 28, 17)),
    strokePath(colors.paper, 3.5, 'M90 19v11M90 37h.1'),
  ],
  course: (colors) => [
    drawShadow(colors),
    strokePath(
      colors.line,
      2,
      'M40 78h5m6 0h5m6 0h5m6-1q4-2 4-5m-2-6l-4-2m-6-1l-5-2m-3-5q0-4 3-5m6-2h5m6 0h5',
    ),
    outlinePath(
      colors,
      colors.paper,
      'M28 60Q20 54 10 56V78Q20 76 28 82Q36 76 46 78V56Q36 54 28 60zV82',
    ),
    fillPath(colors.accent, drawPin(28, 50) + 'M93 14H113L107 22L113 30H93z'),
    fillPath(colors.paper, drawCircle(28, 30, 4.5)),
    strokePath(colors.line, 2, 'M93 12V50M88 50h10'),
  ],
  books: (colors) => [
    drawShadow(colors),
    outlinePath(colors, colors.paper, drawRoundedRect(22, 32, 16, 51, 2)),
    outlinePath(colors, colors.accent, drawRoundedRect(38, 18, 19, 65, 2)),
    outlinePath(colors, colors.shade, drawRoundedRect(57, 38, 14, 45, 2)),
    outlinePath(colors, colors.paper, 'M71 33L85 28L103 78L89 83z'),
    strokePath(colors.line, 2, 'M27 41h6M27 74h6M64 48v16M78 41l6-2M90 73l6-2'),
    strokePath(colors.paper, 2, 'M44 28h7M44 34h7M44 73h7'),
    fillPath(colors.accent, drawSparkle(100, 20, 7)),
  ],
  events: (colors) => [
    drawShadow(colors),
    outlinePath(colors, colors.shade, 'M20 38L88 14L98 42L30 66z'),
    outlinePath(colors, colors.paper, 'M22 40H102V53a7 7 0 0 0 0 14V80H22V67a7 7 0 0 0 0-14z'),
    strokePath(colors.line, 2, 'M80 45v3M80 54v3M80 63v3M80 72v3'),
    fillPath(
      colors.accent,
      'M53 47l4 8.5l9 1.2l-6.6 6.3l1.7 9L53 67.6L44.9 72l1.7-9L40 56.7l9-1.2z' +
        drawSparkle(107, 24, 6),
    ),
  ],
  chat: (colors) => [
    drawShadow(colors),
    outlinePath(
      colors,
      colors.shade,
      'M66 42H98a9 9 0 0 1 9 9V65a9 9 0 0 1-8 9v8l-10-8H66a9 9 0 0 1-9-9V51a9 9 0 0 1 9-9z',
    ),
    outlinePath(
      colors,
      colors.paper,
      'M25 14H68a11 11 0 0 1 11 11V47a11 11 0 0 1-11 11H38L25 69V58a11 11 0 0 1-11-11V25a11 11 0 0 1 11-11z',
    ),
    fillPath(
      colors.accent,
      'M30 26q9-2 15 3V48q-6-5-15-3zM48 29q6-5 15-3V45q-9-2-15 3z' + drawSparkle(96, 24, 7),
    ),
    strokePath(colors.line, 3.5, 'M79 65h.1M87 65h.1M95 65h.1'),
  ],
  library: (colors) => [
    drawShadow(colors),
    outlinePath(colors, colors.paper, drawRect(28, 42, 64, 36)),
    outlinePath(
      colors,
      colors.accent,
      'M38 20Q60 24 82 20Q88 35 107 34Q103 45 90 46H30Q17 45 13 34Q32 35 38 20z',
    ),
    outlinePath(colors, colors.shade, drawArch(52, 54, 16, 24) + drawRect(22, 78, 76, 6)),
    strokePath(colors.line, 2, 'M35 58v12M40 55v15M45 60v10M75 56v14M80 60v10M84 57l2 13'),
  ],
  expired: (colors) => [
    drawShadow(colors),
    outlinePath(
      colors,
      colors.paper,
      'M42 18H78C78 38 65 42 65 48S78 58 78 78H42C42 58 55 54 55 48S42 38 42 18z',
    ),
    fillPath(colors.accent, 'M45 77Q48 66 60 62Q72 66 75 77z' + drawCircle(60, 55, 1.5)),
    outlinePath(
      colors,
      colors.shade,
      drawRoundedRect(35, 11, 50, 7, 3) + drawRoundedRect(35, 77, 50, 7, 3),
    ),
    fillPath(colors.accent, drawSparkle(96, 38, 6) + drawSparkle(24, 54, 4)),
  ],
  places: (colors) => [
    drawShadow(colors),
    outlinePath(colors, colors.paper, 'M18 52H78C78 66 70 74 60 78V83H36V78C26 74 18 66 18 52z'),
    strokePath(colors.accent, 2.5, 'M26 61H70'),
    strokePath(
      colors.line,
      2,
      'M36 43c-5-7 5-10 0-17M48 43c-5-9 5-14 0-23M60 43c-5-7 5-10 0-17',
      0.55,
    ),
    fillPath(colors.accent, drawPin(94, 50)),
    fillPath(colors.paper, drawCircle(94, 30, 4.5)),
    strokePath(colors.line, 2, 'M76 82L104 62M83 83L107 68'),
  ],
} satisfies Record<string, (colors: StateColors) => Layer[]>;
