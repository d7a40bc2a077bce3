import { fillBelow, fillPath, fillShelves, strokePath, type Layer } from '../layers';
import { PIGMENTS, type Palette } from '../palettes';
import {
  drawArch,
  drawCircle,
  drawCloud,
  drawCrown,
  drawPine,
  drawRect,
  drawRoundedRect,
  repeatShape,
} from '../paths';

export function drawHanokScene(palette: Palette): Layer[] {
  return [
    fillBelow(palette.sky, 0),
    fillPath(palette.sun, drawCircle(92, 76, 34)),
    fillPath(palette.cloud, drawCloud(-62, 66, 14) + drawCloud(250, 80, 17)),
    fillPath(
      palette.farHill,
      'M-400 170C-340 110-290 110-230 160C-180 130-160 88-116 88S-40 140 10 140S90 92 134 92S220 160 280 150S360 110 400 130V300H-400z',
    ),
    fillPath(
      palette.nearHill,
      'M-400 190C-300 170-250 215-170 190S-20 200 60 180S170 140 240 175S350 200 400 185V300H-400z',
    ),
    fillPath(
      palette.evergreen,
      drawPine(-178, 252, 92) + drawPine(-222, 252, 66) + drawPine(300, 252, 96),
    ),
    fillPath(palette.foliage, drawCrown(172, 188, 28) + drawCrown(-310, 190, 26)),
    fillBelow(palette.ground, 250),
    fillPath(
      PIGMENTS.wood,
      drawRect(-104, 152, 208, 92) + drawRect(169, 204, 6, 48) + drawRect(-313, 204, 6, 48),
    ),
    fillPath(PIGMENTS.paper, drawRect(-96, 168, 58, 68) + drawRect(38, 168, 58, 68)),
    fillPath(PIGMENTS.lamplight, drawRect(-30, 168, 60, 74)),
    ...fillShelves(
      [-92, 42].flatMap((x) => [199, 234].map((baseY) => ({ x, baseY, width: 50, height: 25 }))),
    ),
    strokePath(
      PIGMENTS.wood,
      1.6,
      repeatShape(-20, 10, 5, (x) => `M${x} 168v74`) +
        'M-30 180h60M-30 187h60M-30 202h60M-30 209h60M-30 224h60M-30 231h60M-96 201h58M38 201h58',
    ),
    fillPath(PIGMENTS.woodLight, 'M-134 142H134Q124 160 104 163H-104Q-124 160-134 142z'),
    fillPath(
      palette.roof,
      'M-74 102Q0 111 74 102Q92 132 144 128Q136 150 100 154Q0 159-100 154Q-136 150-144 128Q-92 132-74 102z',
    ),
    strokePath(
      PIGMENTS.paper,
      1.5,
      repeatShape(-66, 12, 12, (x) => `M${x} 113Q${x * 1.15} 136 ${x * 1.62} 148`),
      0.2,
    ),
    strokePath(palette.roof, 8, 'M-82 96Q-70 105 0 105T82 96'),
    fillPath(
      PIGMENTS.stone,
      drawRect(-118, 242, 236, 12) +
        drawRect(-34, 254, 68, 6) +
        drawRoundedRect(-22, 265, 40, 7, 3.5) +
        drawRoundedRect(-8, 277, 46, 8, 4),
    ),
  ];
}

export function drawSeasideScene(palette: Palette): Layer[] {
  return [
    fillBelow(palette.sky, 0),
    fillPath(palette.sun, drawCircle(-78, 152, 44)),
    fillPath(
      palette.cloud,
      drawCloud(-10, 72, 15) + drawCloud(-250, 100, 18) + drawCloud(260, 70, 14),
    ),
    fillPath(palette.farHill, 'M-380 172Q-320 128-276 154Q-230 132-176 172z'),
    fillBelow(palette.water, 170),
    strokePath(palette.sun, 4, 'M-112 180h68M-100 191h46M-88 202h22'),
    fillPath(palette.sand, 'M-70 300C-50 240-30 212 10 208H180C260 206 320 180 400 186V300z'),
    fillPath(
      palette.nearHill,
      'M-16 216Q-4 204 16 202H180C260 200 320 170 400 176V214C300 206 240 232 150 224S30 226-16 216z',
    ),
    fillPath(PIGMENTS.paper, drawRect(4, 140, 100, 68) + 'M104 88h22l7 120h-36z'),
    fillPath(PIGMENTS.lamplight, drawRect(106, 70, 18, 16) + drawRect(14, 152, 54, 42)),
    fillPath(
      palette.accent,
      'M-8 142L20 114H88L102 128V142zM102.5 112h25l1.2 20h-27.4zM100.2 152h29.6l1.2 20h-32zM101 71L115 55L129 71z',
    ),
    ...fillShelves([171, 193].map((baseY) => ({ x: 16, baseY, width: 50, height: 17 }))),
    fillPath(
      PIGMENTS.wood,
      drawArch(75, 168, 17, 40) +
        drawRect(14, 171, 54, 2) +
        drawRect(11, 193, 60, 4) +
        drawRect(99, 85, 32, 5),
    ),
    fillPath(
      palette.evergreen,
      drawPine(182, 208, 74) + drawPine(222, 204, 52) + drawPine(330, 192, 70),
    ),
    fillPath(
      palette.deepWater,
      `M-400 238${'q30 20 60 0'.repeat(6)}C0 268 80 250 130 274S220 290 240 300H-400z`,
    ),
    strokePath(
      PIGMENTS.paper,
      3,
      'M-40 238C0 268 80 250 130 274S220 290 240 300M-134 266q11 8 22 0q11 8 22 0M-50 276q11 8 22 0M-250 270q11 8 22 0q11 8 22 0M-196 206q9 6 18 0q9 6 18 0',
      0.85,
    ),
    strokePath(palette.roof, 2.5, 'M-112 76q9-7 16 2q7-9 16-2M-78 92q6-5 11 1q5-6 11-1'),
  ];
}

export function drawForestScene(palette: Palette): Layer[] {
  return [
    fillBelow(palette.sky, 0),
    fillPath(palette.sun, drawCircle(58, 70, 26)),
    fillPath(
      palette.farHill,
      repeatShape(-380, 104, 8, (x) => drawPine(x, 250, 176)) + drawRect(-400, 220, 800, 40),
    ),
    fillPath(
      palette.nearHill,
      repeatShape(-335, 84, 9, (x) => drawPine(x, 256, 132)),
    ),
    fillPath(
      palette.foliage,
      drawCrown(88, 176, 30) + drawCrown(-214, 180, 30) + drawCrown(270, 184, 28),
    ),
    fillPath(palette.ground, 'M-400 244Q-200 256 0 246T400 248V300H-400z'),
    fillPath(
      palette.evergreen,
      drawPine(-122, 254, 190) +
        drawPine(148, 258, 160) +
        drawPine(-300, 256, 170) +
        drawPine(350, 256, 190),
    ),
    fillPath(palette.sand, 'M-15 250H15C20 268 60 276 66 300H-10C0 280-16 270-15 250z'),
    fillPath(PIGMENTS.lamplight, 'M0 112L72 246H-72z'),
    ...fillShelves([
      { x: -19, baseY: 178, width: 38, height: 20 },
      { x: -36, baseY: 207, width: 72, height: 22 },
      { x: -53, baseY: 242, width: 34, height: 26 },
      { x: 20, baseY: 242, width: 34, height: 26 },
    ]),
    fillPath(
      PIGMENTS.wood,
      drawRect(-36, 178, 72, 3) +
        drawRect(-52, 207, 104, 4) +
        drawArch(-13, 215, 26, 30) +
        drawRect(-84, 243, 168, 9) +
        drawCircle(0, 146, 5) +
        drawRect(-127, 254, 10, 12) +
        drawRect(143, 258, 10, 10),
    ),
    fillPath(palette.accent, 'M0 88L88 243H68L0 122L-68 243H-88z'),
    fillPath(
      palette.foliage,
      drawArch(-84, 256, 22, 14) + drawArch(-68, 260, 16, 10) + drawArch(84, 260, 20, 12),
    ),
  ];
}

export function drawChildrenScene(palette: Palette): Layer[] {
  const { paper, red, gold, navy, wood } = PIGMENTS;
  return [
    fillBelow(palette.sky, 0),
    fillPath(
      palette.cloud,
      drawCloud(-70, 70, 15) + drawCloud(200, 120, 17) + drawCloud(-270, 110, 18),
    ),
    fillPath(palette.farHill, 'M-400 230Q-300 150-170 210T80 200T400 190V300H-400z'),
    fillPath(palette.nearHill, 'M-400 236Q-200 206 0 236T400 226V300H-400z'),
    fillPath(palette.foliage, drawCrown(-190, 186, 28) + drawCrown(260, 190, 30)),
    fillBelow(palette.ground, 258),
    strokePath(palette.roof, 1.5, 'M84 102Q80 140 46 156M120 130Q100 156 46 156'),
    fillPath(
      red,
      drawCircle(84, 78, 25) + 'M84 100l5 8h-10z' + drawRoundedRect(-104, 234, 190, 26, 5),
    ),
    fillPath(
      gold,
      drawCircle(122, 112, 19) +
        drawRoundedRect(-84, 210, 156, 24, 5) +
        drawRoundedRect(96, 230, 30, 30, 4),
    ),
    fillPath(
      paper,
      drawRect(-78, 240, 164, 14) +
        drawRect(-84, 216, 132, 12) +
        'M111 236l9 17h-18z' +
        drawCircle(75, 69, 5),
    ),
    fillPath(wood, drawRect(-193, 204, 6, 56) + drawRect(257, 208, 6, 52)),
    // A bear reading on the stack of books.
    fillPath(
      PIGMENTS.woodLight,
      drawCircle(-40, 86, 14) +
        drawCircle(24, 86, 14) +
        drawRoundedRect(-48, 80, 80, 70, 35) +
        drawRoundedRect(-52, 134, 88, 76, 34) +
        drawCircle(-50, 197, 16) +
        drawCircle(34, 197, 16),
    ),
    fillPath(
      PIGMENTS.paperShade,
      drawCircle(-42, 84, 6) +
        drawCircle(26, 84, 6) +
        drawRoundedRect(-23, 113, 30, 24, 12) +
        drawCircle(-52, 198, 8) +
        drawCircle(36, 198, 8),
    ),
    strokePath(
      PIGMENTS.ink,
      2.5,
      'M-32 109q4 4 8 0M8 109q4 4 8 0M-11 120h6l-3 3zM-8 123v4M-14 128q6 4 12 0',
    ),
    fillPath(paper, 'M-48 141Q-24 138-8 150Q8 138 32 141V160H-48z'),
    fillPath(navy, 'M-53 146L-8 155L37 146V186L-8 196L-53 186z'),
    strokePath(paper, 2, 'M-8 157v36M4 165l22-4M4 173l14-3', 0.6),
    fillPath(PIGMENTS.woodLight, drawCircle(-54, 166, 10) + drawCircle(40, 161, 10)),
  ];
}

export function drawBalloonScene(palette: Palette): Layer[] {
  return [
    fillBelow(palette.sky, 0),
    fillPath(
      palette.cloud,
      drawCloud(-104, 190, 18) +
        drawCloud(112, 92, 15) +
        drawCloud(-270, 100, 18) +
        drawCloud(270, 160, 17),
    ),
    fillPath(palette.farHill, 'M-400 240Q-260 170-120 236T140 226T400 220V300H-400z'),
    fillPath(
      palette.evergreen,
      drawPine(-168, 268, 62) + drawPine(136, 268, 54) + drawPine(270, 264, 66),
    ),
    fillPath(palette.foliage, drawCrown(-124, 244, 18) + drawCrown(180, 240, 20)),
    fillPath(palette.ground, 'M-400 256Q-200 244 0 272T400 250V300H-400z'),
    // A balloon that carries a basket of books.
    strokePath(PIGMENTS.wood, 2, 'M-20 184L-32 228M20 184L32 228'),
    fillPath(
      palette.accent,
      'M-20 182C-38 160-70 146-70 112A70 66 0 0 1 70 112C70 146 38 160 20 182z',
    ),
    fillPath(
      PIGMENTS.paper,
      'M-12 182C-22 160-44 144-44 110C-44 70-24 46 0 46S44 70 44 110C44 144 22 160 12 182z',
    ),
    fillPath(
      PIGMENTS.gold,
      'M-5 182C-8 160-17 144-17 110C-17 70-8 46 0 46S17 70 17 110C17 144 8 160 5 182z',
    ),
    ...fillShelves([{ x: -26, baseY: 234, width: 52, height: 34 }]),
    fillPath(PIGMENTS.woodLight, 'M-32 230H32L27 260H-27z'),
    fillPath(
      PIGMENTS.wood,
      drawRoundedRect(-36, 225, 72, 8, 4) + drawRoundedRect(-23, 180, 46, 7, 3),
    ),
    strokePath(PIGMENTS.wood, 1.5, 'M-29 242H29M-28 251H28M-15 234v25M0 234v25M15 234v25', 0.5),
    fillPath(
      PIGMENTS.navy,
      'M80 160l22 13l24-9l1 10l-26 9l-23-13zM-128 104l18 6l15-12l3 8l-17 12l-20-6z',
    ),
    fillPath(
      PIGMENTS.paper,
      'M84 152q14 2 18 15q8-11 22-10l1 8l-23 9l-21-13zM-126 97q11-1 15 8q3-11 13-13l3 7l-15 12l-18-6z',
    ),
  ];
}
