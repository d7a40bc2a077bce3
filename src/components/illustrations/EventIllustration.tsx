import { memo, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { EventKind } from '@/domain/nearbyEvent';

import { LayerDrawing } from './LayerDrawing';
import { fillBelow, fillPath, type Layer, strokePath } from './layers';
import { hashSeed, type Palette, PIGMENTS, selectPalette } from './palettes';
import { drawCircle, drawEllipse, drawRect, drawRoundedRect } from './paths';

const POSTER_VIEW_BOX = '-36 0 72 100';

const POSTERS: Record<EventKind, (palette: Palette) => Layer[]> = {
  performance: (palette) => [
    fillBelow(palette.backdrop, 0),
    fillBelow(PIGMENTS.wood, 80),
    fillPath(PIGMENTS.lamplight, 'M-4 0H4L22 86H-22z', 0.25),
    fillPath(PIGMENTS.lamplight, drawEllipse(0, 86, 22, 6)),
    strokePath(PIGMENTS.paper, 2, 'M0 60V85M-6 86H6M-7 50a7 8 0 0 0 14 0'),
    fillPath(PIGMENTS.paper, drawRoundedRect(-4, 40, 8, 15, 4)),
    fillPath(palette.accent, 'M-36 0H-8Q-10 40-29 56L-25 82H-36zM8 0H36V82H25L29 56Q10 40 8 0z'),
    strokePath(
      PIGMENTS.ink,
      1,
      'M-18 12Q-20 38-32 53M-28 12Q-28 34-34 48M18 12Q20 38 32 53M28 12Q28 34 34 48',
      0.3,
    ),
    fillPath(
      PIGMENTS.gold,
      `M-36 0H36V8${'q-9 9-18 0'.repeat(4)}z` + drawRect(-36, 54, 8, 3) + drawRect(28, 54, 8, 3),
    ),
  ],
  exhibition: (palette) => [
    fillBelow(palette.wall, 0),
    fillBelow(PIGMENTS.woodLight, 82),
    strokePath(PIGMENTS.wood, 1, 'M-12 19L0 9L12 19'),
    fillPath(
      PIGMENTS.wood,
      drawRect(-23, 18, 46, 50) + drawRect(-13, 80, 3, 11) + drawRect(10, 80, 3, 11),
    ),
    fillPath(PIGMENTS.paper, drawRect(-20, 21, 40, 44)),
    fillPath(palette.sun, drawCircle(6, 35, 7)),
    fillPath(palette.water, 'M-16 52L-6 38L10 61H-16z'),
    fillPath(palette.evergreen, 'M-8 61L8 46L16 54V61z'),
    fillPath(palette.accent, drawRoundedRect(-17, 76, 34, 6, 2)),
  ],
};

interface EventIllustrationProps {
  kind: EventKind;
  /** Selects the palette; pass the event id. */
  seed: string;
  style: StyleProp<ViewStyle>;
}

/** Stands in for an event's poster. */
export const EventIllustration = memo(function EventIllustration({
  kind,
  seed,
  style,
}: EventIllustrationProps): ReactElement {
  const layers = POSTERS[kind](selectPalette(hashSeed(seed)));
  return <LayerDrawing layers={layers} viewBox={POSTER_VIEW_BOX} style={style} />;
});
