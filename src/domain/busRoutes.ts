import type { Region } from './library';

/** The cities' bus liveries, darkened where needed to give white text a contrast of 4.5. */
const BUS_COLORS = {
  blue: '#2F5FB8',
  green: '#2F7D32',
  red: '#C62F2F',
  yellow: '#8F6A00',
  navy: '#2B3566',
  brown: '#7D6246',
} as const;

/** The first match decides. */
const ROUTE_PATTERNS: Partial<Record<Region, [pattern: RegExp, color: string][]>> = {
  seoul: [
    [/^N?6(0\d\d|[1237]0\d)/, BUS_COLORS.brown], // Airport
    [/^N\d/, BUS_COLORS.navy], // Night
    [/^9\d{3}/, BUS_COLORS.red], // Wide-area
    [/^\d{4}/, BUS_COLORS.green], // Branch
    [/^\d{3}/, BUS_COLORS.blue], // Trunk
    [/^0\d/, BUS_COLORS.yellow], // Circular
    [/^[가-힣]+\d\d(-\d)?$/, BUS_COLORS.green], // Village
  ],
  busan: [
    [/^\d{4}/, BUS_COLORS.red], // Express
    [/^\d/, BUS_COLORS.blue], // Regular
    [/^[가-힣]+[구군]\d/, BUS_COLORS.green], // Village
  ],
  // Trunk and branch routes share the three-digit numbers, so those get no color.
  daejeon: [
    [/^[1-4]$/, BUS_COLORS.red], // Express
    [/^[1-7]\d$/, BUS_COLORS.green], // Outer
  ],
};

/** Returns the color of a route's buses, or undefined when the route name does not determine it. */
export function getBusRouteColor(region: Region, route: string): string | undefined {
  return ROUTE_PATTERNS[region]?.find(([pattern]) => pattern.test(route))?.[1];
}
