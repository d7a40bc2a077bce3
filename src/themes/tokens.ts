export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, screen: 20 } as const;

export const radii = { thumbnail: 12, card: 16, sheet: 22, pill: 999 } as const;

export const MIN_TOUCH_TARGET = 44;

/** Longest comfortable line of content on a wide screen. */
export const MAX_CONTENT_WIDTH = 680;

/** Text in bars, badges and pins has little room, so it grows less than body text. */
export const COMPACT_FONT_SCALE_LIMIT = 1.3;

export const DAMPED_SPRING = { damping: 28, stiffness: 260, mass: 0.9 } as const;
