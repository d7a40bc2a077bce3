import { fillBelow, fillPath, fillShelves, strokePath, type Layer } from '../layers';
import { PIGMENTS, type Palette } from '../palettes';
import {
  drawArch,
  drawCircle,
  drawCloud,
  drawCrown,
  drawEllipse,
  drawPine,
  drawRect,
  drawRoundedRect,
  drawSparkle,
} from '../paths';

export function drawMusicScene(palette: Palette): Layer[] {
  return [
    fillBelow(palette.backdrop, 0),
    strokePath(
      palette.backdropLight,
      14,
      [122, 160, 206, 262, 330].map((radius) => drawCircle(22, 156, radius)).join(''),
      0.7,
    ),
    fillPath('#171314', drawCircle(22, 156, 96)),
    strokePath(
      PIGMENTS.paper,
      1,
      [46, 56, 66, 76, 86].map((radius) => drawCircle(22, 156, radius)).join(''),
      0.2,
    ),
    fillPath(
      PIGMENTS.paper,
      'M22 156L-38 86A92 92 0 0 1-4 68zM22 156L82 226A92 92 0 0 1 48 244z',
      0.12,
    ),
    fillPath(palette.sun, drawCircle(22, 156, 33)),
    strokePath(palette.accent, 3, drawCircle(22, 156, 23)),
    fillPath('#171314', drawCircle(22, 156, 4.5)),
    strokePath(PIGMENTS.paperShade, 5, 'M128 56V150Q128 162 119 170L92 194'),
    fillPath(PIGMENTS.paper, drawCircle(128, 76, 11) + 'M92 184L102 195L82 212L73 201z'),
    ...fillShelves([
      { x: -138, baseY: 254, width: 100, height: 74 },
      { x: -330, baseY: 254, width: 130, height: 66 },
      { x: 240, baseY: 254, width: 110, height: 70 },
    ]),
    strokePath(
      PIGMENTS.paper,
      2,
      'M-134 198h10M-134 204h10M-101 192h13M-101 240h13M-67 212h9',
      0.75,
    ),
    fillPath(PIGMENTS.woodLight, drawRect(-400, 254, 800, 8)),
    fillBelow(PIGMENTS.wood, 262),
  ];
}

export function drawArtScene(palette: Palette): Layer[] {
  return [
    fillBelow(palette.wall, 0),
    fillPath(PIGMENTS.paper, 'M-22 0H22L128 254H-128z', 0.35),
    fillBelow(PIGMENTS.woodLight, 254),
    strokePath(PIGMENTS.wood, 7, 'M-28 200L-50 268M28 200L50 268M0 52V240M-40 236H40'),
    fillPath(
      PIGMENTS.wood,
      drawRoundedRect(-86, 194, 172, 10, 3) +
        drawRect(-262, 96, 84, 100) +
        drawRect(176, 110, 104, 76),
    ),
    fillPath(
      PIGMENTS.paper,
      drawRect(-76, 66, 152, 128) +
        drawRect(-257, 101, 74, 90) +
        drawRect(181, 115, 94, 66) +
        'M96 218h28q8 22-4 40h-20q-12-18-4-40z',
    ),
    fillPath(palette.accent, drawArch(-64, 92, 64, 90) + drawCircle(-220, 134, 20)),
    fillPath(
      PIGMENTS.gold,
      drawCircle(30, 108, 29) + drawRect(192, 126, 34, 44) + drawRoundedRect(-134, 232, 62, 13, 2),
    ),
    fillPath(
      PIGMENTS.navy,
      'M-22 182A86 58 0 0 1 64 124V182z' +
        drawArch(232, 134, 32, 36) +
        drawRoundedRect(-140, 245, 74, 14, 2),
    ),
    fillPath(
      PIGMENTS.paper,
      drawArch(-46, 130, 24, 52) + drawRect(-128, 249, 62, 6) + drawRect(-134, 236, 52, 5),
    ),
    strokePath(PIGMENTS.ink, 2.5, 'M-4 162C10 130 22 176 34 150S52 150 56 140M-244 172h48', 0.9),
    strokePath(PIGMENTS.wood, 3.5, 'M104 217L97 184M111 217V174M117 217L126 190'),
    fillPath(PIGMENTS.red, drawEllipse(111, 168, 5, 10) + drawRoundedRect(-128, 221, 52, 11, 2)),
    fillPath(
      PIGMENTS.green,
      drawEllipse(96, 179, 4.5, 8) + drawEllipse(127, 185, 4.5, 8) + drawRect(94, 232, 32, 7),
    ),
  ];
}

export function drawLiteratureScene(palette: Palette): Layer[] {
  return [
    fillBelow(palette.backdrop, 0),
    // A moon window over a writing desk.
    fillPath(palette.sky, drawCircle(-6, 132, 84)),
    fillPath(palette.sun, drawCircle(20, 102, 21)),
    fillPath(palette.farHill, 'M-88 150Q-56 106-22 140T77 140A84 84 0 0 1-88 150z'),
    fillPath(palette.nearHill, 'M-80 172Q-30 176 10 160T73 160A84 84 0 0 1-80 172z'),
    strokePath(PIGMENTS.wood, 3, 'M-86 112Q-58 110-34 84M-60 104Q-44 108-30 104'),
    fillPath(
      palette.foliage,
      drawCircle(-34, 83, 6) +
        drawCircle(-29, 104, 5) +
        drawCircle(-52, 93, 5) +
        drawCircle(-68, 115, 5),
    ),
    strokePath(PIGMENTS.woodLight, 7, drawCircle(-6, 132, 86) + 'M-370 150h146M226 130h146'),
    ...fillShelves([
      { x: -364, baseY: 146, width: 130, height: 50 },
      { x: 234, baseY: 126, width: 130, height: 50 },
      { x: -148, baseY: 244, width: 48, height: 62 },
    ]),
    fillPath(PIGMENTS.woodLight, drawRect(-400, 244, 800, 56)),
    fillPath(palette.accent, 'M-78 214H66L92 266H4Q-6 272-16 266H-104z'),
    fillPath(PIGMENTS.paperShade, 'M-74 208H62L86 261Q30 254-6 264Q-42 254-98 261z'),
    fillPath(
      PIGMENTS.paper,
      'M-70 200Q-30 190-6 206Q18 190 58 200L80 253Q26 244-6 261Q-38 244-92 253z',
    ),
    strokePath(
      PIGMENTS.woodLight,
      2,
      'M-6 207v52M-63 211q26-6 46 4M-67 221q28-6 50 4M-71 231q30-6 54 4M-75 241q18-4 32-2M5 215q20-10 46-4M5 225q22-10 50-4M5 235q12-6 28-6',
      0.75,
    ),
    fillPath(PIGMENTS.paper, 'M112 214C100 180 112 148 142 128C146 160 138 194 112 214z'),
    strokePath(PIGMENTS.stone, 2, 'M110 230Q116 184 134 150'),
    fillPath(PIGMENTS.ink, drawRoundedRect(94, 232, 32, 24, 7) + drawRect(102, 224, 16, 10)),
  ];
}

export function drawPictureBookScene(palette: Palette): Layer[] {
  return [
    fillBelow(palette.wall, 0),
    fillPath(
      PIGMENTS.paper,
      drawCloud(-190, 150, 15) +
        drawCloud(210, 110, 17) +
        drawCloud(-310, 90, 14) +
        drawSparkle(-122, 84, 9) +
        drawSparkle(128, 76, 11) +
        drawSparkle(172, 176, 7) +
        drawSparkle(300, 170, 9),
    ),
    fillBelow(palette.backdropLight, 246),
    // A rainbow and a castle pop up from the open pages.
    strokePath(PIGMENTS.red, 13, 'M-104 214V170a104 104 0 0 1 208 0v44'),
    strokePath(PIGMENTS.gold, 13, 'M-92 214V170a92 92 0 0 1 184 0v44'),
    strokePath(palette.water, 13, 'M-80 214V170a80 80 0 0 1 160 0v44'),
    fillPath(palette.sky, drawArch(-74, 96, 148, 130)),
    fillPath(
      PIGMENTS.paper,
      drawRect(-44, 164, 22, 60) +
        drawRect(22, 164, 22, 60) +
        drawRect(-15, 142, 30, 80) +
        drawRect(-30, 182, 60, 44),
    ),
    fillPath(palette.accent, 'M-33 136L-17 165H-49zM33 136L49 165H17zM0 106L21 143H-21z'),
    fillPath(
      PIGMENTS.navy,
      drawArch(-9, 192, 18, 32) +
        drawArch(-4, 152, 8, 14) +
        drawArch(-36, 174, 6, 11) +
        drawArch(30, 174, 6, 11),
    ),
    fillPath(palette.foliage, drawCrown(92, 180, 22) + drawCrown(-68, 198, 14)),
    fillPath(palette.evergreen, drawPine(-104, 220, 74) + drawPine(62, 222, 44)),
    fillPath(palette.accent, 'M-132 222H132L146 262H14Q0 270-14 262H-146z'),
    fillPath(PIGMENTS.paperShade, 'M-126 216H126L139 256Q50 250 0 261Q-50 250-139 256z'),
    fillPath(
      PIGMENTS.paper,
      'M-122 210Q-50 198 0 220Q50 198 122 210L134 247Q50 236 0 258Q-50 236-134 247z',
    ),
    strokePath(
      PIGMENTS.woodLight,
      2.5,
      'M0 222v34M-108 222q48-7 88 6M-111 233q36-5 62-1M20 228q40-13 88-6M20 239q30-9 62-8',
      0.6,
    ),
  ];
}
