/** From this window width, a full-screen course has its map beside the stops instead of above. */
export const SIDE_BY_SIDE_MIN_WIDTH = 640;
export const SIDE_PANEL_WIDTH_STYLE = { maxWidth: 460, minWidth: 360, width: '42%' } as const;
/** The share of the window's height that the map takes above the stops. */
export const DEFAULT_MAP_RATIO = 0.34;
