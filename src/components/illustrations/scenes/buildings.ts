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
  repeatShape,
} from '../paths';

export function drawLandmarkScene(palette: Palette): Layer[] {
  return [
    fillBelow(palette.sky, 0),
    fillPath(palette.sun, drawCircle(-62, 88, 36)),
    fillPath(palette.cloud, drawCloud(190, 76, 15) + drawCloud(-240, 84, 17)),
    fillPath(
      palette.farHill,
      'M-400 190h40v-50h36v30h40v-44h34v60h42v-34h40v-28h30v70h280v-60h34v34h36v-52h38v66h44v-32h40v40h26V300H-400z',
    ),
    fillPath(palette.nearHill, 'M-400 226Q-250 200-100 230T400 216V300H-400z'),
    fillBelow(palette.ground, 250),
    // A glass hall full of shelves under a roof shaped like an open book.
    fillPath(PIGMENTS.lamplight, 'M-112 116Q-60 102-20 138Q40 76 116 80L104 244H-104z'),
    ...fillShelves([
      { x: 22, baseY: 140, width: 84, height: 22 },
      { x: -102, baseY: 174, width: 206, height: 24 },
      { x: -100, baseY: 208, width: 202, height: 24 },
      { x: -98, baseY: 242, width: 56, height: 24 },
      { x: 4, baseY: 242, width: 96, height: 24 },
    ]),
    strokePath(
      PIGMENTS.wood,
      3.5,
      'M-112 118L-104 244M116 82L104 244M-20 140v68M-64 118V244M24 106V244M66 88V244M-20 142H111M-108 176H109M-106 210H106',
    ),
    fillPath(
      palette.roof,
      'M-138 118Q-70 96-20 134Q46 68 142 76L140 86Q46 80-20 148Q-70 110-136 128z',
    ),
    fillPath(
      palette.accent,
      'M-132 106Q-66 84-20 124Q40 56 134 62L138 77Q46 70-20 137Q-70 98-135 118z',
    ),
    fillPath(palette.roof, drawArch(-35, 216, 30, 28)),
    fillPath(PIGMENTS.stone, drawRect(-122, 244, 244, 9) + 'M-48 253H8L40 300H-80z'),
    strokePath(PIGMENTS.paper, 2, 'M-46 253H6M-53 263H13M-61 275H21', 0.7),
    fillPath(
      PIGMENTS.wood,
      [-152, 150, 196, -290, 310].map((x) => drawRect(x - 2, 226, 4, 30)).join(''),
    ),
    fillPath(
      palette.foliage,
      drawEllipse(-152, 208, 17, 28) +
        drawEllipse(150, 204, 18, 32) +
        drawEllipse(310, 206, 18, 30),
    ),
    fillPath(palette.evergreen, drawEllipse(196, 214, 14, 24) + drawEllipse(-290, 210, 16, 28)),
  ];
}

export function drawNeighborhoodScene(palette: Palette): Layer[] {
  const drawWindows = (x: number, count: number, y: number): string =>
    repeatShape(x, 26, count, (windowX) => drawRect(windowX, y, 13, 17));
  return [
    fillBelow(palette.sky, 0),
    fillPath(palette.sun, drawCircle(88, 74, 28)),
    fillPath(palette.cloud, drawCloud(-80, 66, 14) + drawCloud(240, 84, 16)),
    fillPath(palette.farHill, 'M-400 170Q-300 100-180 150T60 150T400 140V300H-400z'),
    fillPath(palette.nearHill, drawRect(-172, 132, 84, 120) + drawRect(226, 150, 84, 102)),
    fillPath(
      palette.sand,
      'M-272 180l44-34l44 34v72h-88zM128 176l44-34l44 34v76h-88z' + drawRect(-370, 160, 84, 92),
    ),
    fillPath(
      palette.cloud,
      drawWindows(-162, 3, 146) +
        drawWindows(-162, 3, 178) +
        drawWindows(-248, 2, 190) +
        drawWindows(152, 2, 186) +
        drawWindows(236, 3, 166) +
        drawWindows(-360, 3, 176),
    ),
    fillBelow(palette.ground, 250),
    fillPath(PIGMENTS.paper, 'M-78 126L0 76L78 126V252H-78z'),
    fillPath(palette.roof, drawRect(38, 78, 16, 28)),
    strokePath(palette.roof, 10, 'M-88 130L0 73L88 130'),
    fillPath(
      PIGMENTS.lamplight,
      drawRect(-66, 184, 84, 54) + drawCircle(0, 122, 21) + drawCircle(-112, 176, 8),
    ),
    ...fillShelves([210, 236].map((baseY) => ({ x: -63, baseY, width: 78, height: 20 }))),
    fillPath(
      PIGMENTS.wood,
      drawRect(-66, 210, 84, 3) +
        drawRect(-70, 236, 92, 5) +
        drawRect(30, 184, 34, 68) +
        drawRect(111, 196, 7, 58) +
        'M-13 113q7-2 12 2v17q-5-4-12-2zM1 115q5-4 12-2v17q-7-2-12 2z',
    ),
    fillPath(PIGMENTS.lamplight, drawArch(37, 194, 20, 26)),
    fillPath(
      PIGMENTS.paperShade,
      'M-76 158H76L84 178H-84z' + repeatShape(-72, 24, 7, (x) => drawEllipse(x, 178, 12, 8)),
    ),
    fillPath(
      palette.accent,
      repeatShape(
        -84,
        48,
        4,
        (x) => `M${(x * 0.9).toFixed(1)} 158h21.7L${x + 24} 178a12 8 0 0 1-24 0z`,
      ),
    ),
    fillPath(palette.foliage, drawCrown(114, 172, 26) + drawArch(-102, 234, 26, 18)),
    strokePath(palette.roof, 3.5, 'M-112 186v66M-120 168h16M-117 185h10'),
    fillPath(PIGMENTS.stone, drawRect(-400, 250, 800, 9) + 'M28 259H66L84 300H22z'),
  ];
}

export function drawScienceScene(palette: Palette): Layer[] {
  const stars = [
    [-120, 60],
    [-30, 44],
    [8, 84],
    [136, 150],
    [-176, 140],
    [180, 60],
    [-240, 70],
    [250, 130],
    [-320, 130],
    [330, 70],
    [-136, 168],
  ] as const;
  return [
    fillBelow(palette.backdrop, 0),
    fillPath(palette.backdropLight, drawCircle(-10, 220, 150)),
    fillPath(
      PIGMENTS.paper,
      stars
        .map(([x, y], index) => (index % 2 ? drawCircle(x, y, 2) : drawSparkle(x, y, 7)))
        .join(''),
    ),
    strokePath(PIGMENTS.paper, 1, 'M-176 140L-120 60L-30 44L8 84M180 60L250 130L330 70', 0.3),
    fillPath(PIGMENTS.gold, drawCircle(98, 72, 23)),
    strokePath(PIGMENTS.paper, 3.5, 'M75 73C46 90 62 98 103 82S146 50 116 57'),
    fillPath(
      palette.evergreen,
      drawPine(-138, 268, 70) +
        drawPine(112, 266, 62) +
        drawPine(152, 272, 84) +
        drawPine(-250, 280, 84) +
        drawPine(280, 284, 70),
    ),
    fillPath(palette.ground, 'M-400 290Q-200 270-110 254Q-20 240 70 252Q200 272 400 290V300H-400z'),
    fillPath(PIGMENTS.paperShade, drawArch(-92, 106, 144, 76)),
    fillPath(palette.roof, 'M-14 106Q6 108 20 118Q36 144 36 180H8Q8 136-14 106z'),
    fillPath(
      palette.accent,
      'M8 146L52 108L66 125L19 160z' + drawRoundedRect(-100, 176, 160, 11, 3),
    ),
    fillPath(PIGMENTS.paper, 'M48 107L58 98L76 120L66 129z' + drawRect(-92, 187, 144, 68)),
    strokePath(PIGMENTS.stone, 2, 'M-26 108Q-62 130-64 175M-22 108Q-32 140-30 175'),
    fillPath(PIGMENTS.lamplight, drawRect(-82, 198, 88, 46)),
    ...fillShelves([220, 243].map((baseY) => ({ x: -80, baseY, width: 84, height: 19 }))),
    fillPath(
      PIGMENTS.wood,
      drawArch(16, 206, 26, 49) + drawRect(-82, 220, 88, 2) + drawRect(-85, 243, 94, 4),
    ),
  ];
}

export function drawRotundaScene(palette: Palette): Layer[] {
  const windowXs = [-116, -78, 48, 86];
  return [
    fillBelow(palette.sky, 0),
    fillPath(palette.sun, drawCircle(88, 92, 32)),
    fillPath(palette.cloud, drawCloud(-96, 92, 14) + drawCloud(250, 80, 17)),
    fillPath(palette.farHill, 'M-400 190Q-280 110-150 170T120 170T400 160V300H-400z'),
    fillPath(
      palette.foliage,
      drawCrown(-158, 196, 30) + drawCrown(160, 200, 28) + drawCrown(300, 204, 26),
    ),
    fillPath(
      palette.evergreen,
      drawPine(-236, 252, 90) + drawPine(222, 252, 76) + drawPine(-320, 252, 66),
    ),
    fillBelow(palette.ground, 246),
    fillPath(palette.deepWater, drawArch(-50, 68, 100, 52) + drawArch(-6, 54, 12, 18)),
    strokePath(PIGMENTS.paper, 1.5, 'M-4 70Q-30 86-30 116M4 70Q30 86 30 116M0 70v46', 0.35),
    fillPath(PIGMENTS.woodLight, drawRect(-52, 120, 104, 40) + drawRect(-126, 160, 252, 84)),
    fillPath(
      PIGMENTS.lamplight,
      windowXs.map((x) => drawArch(x, 174, 30, 60)).join('') + drawRect(-36, 166, 72, 78),
    ),
    ...fillShelves(
      windowXs.flatMap((x) =>
        [208, 233].map((baseY) => ({ x: x + 1, baseY, width: 28, height: 20 })),
      ),
    ),
    fillPath(
      PIGMENTS.wood,
      drawArch(-12, 196, 24, 48) +
        windowXs.map((x) => drawRect(x, 208, 30, 2)).join('') +
        drawRect(-161, 226, 6, 24) +
        drawRect(157, 228, 6, 22),
    ),
    fillPath(
      PIGMENTS.paper,
      drawRect(-57, 115, 114, 7) +
        drawRect(-132, 156, 264, 8) +
        'M0 128L54 158V170H-54V158z' +
        [-44, -26, 17, 35].map((x) => drawRect(x, 168, 9, 76)).join(''),
    ),
    fillPath(palette.accent, 'M0 138L36 159H-36z'),
    fillPath(PIGMENTS.stone, drawRect(-134, 241, 268, 9) + 'M-52 250H52L78 300H-78z'),
    strokePath(PIGMENTS.paper, 2, 'M-51 251H51M-56 261H56M-62 273H62', 0.7),
  ];
}
