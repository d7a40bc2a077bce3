export interface Coordinate {
  lat: number;
  lng: number;
}

export interface ItemWithDistance<Item> {
  item: Item;
  distanceMeters: number;
}

const EARTH_RADIUS_METERS = 6_371_000;

/** Seoul City Hall, where the map starts when the device location is not usable. */
export const SEOUL_CENTER: Coordinate = { lat: 37.5663, lng: 126.9779 };

/** South Korea with its islands, as [lng, lat] vertices that exclude Tsushima and Kyushu. */
const KOREA_OUTLINE: readonly (readonly [number, number])[] = [
  [124.4, 38.05],
  [124.9, 38.05],
  [125.7, 37.7],
  [126.6, 37.9],
  [127.0, 38.35],
  [128.4, 38.7],
  [132.1, 37.6],
  [132.1, 37.0],
  [129.6, 35.1],
  [128.7, 34.4],
  [127.2, 33.0],
  [124.8, 33.0],
];

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the haversine distance. */
export function getDistanceMeters(from: Coordinate, to: Coordinate): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}

export function sortByDistance<Item extends Coordinate>(
  items: readonly Item[],
  origin: Coordinate,
): ItemWithDistance<Item>[] {
  return items
    .map((item) => ({ item, distanceMeters: getDistanceMeters(origin, item) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}

/** Point-in-polygon test by ray casting. */
export function isInKorea({ lat, lng }: Coordinate): boolean {
  const crossedEdges = KOREA_OUTLINE.filter(([startLng, startLat], index) => {
    const [endLng, endLat] = KOREA_OUTLINE[(index + 1) % KOREA_OUTLINE.length];
    const spansLatitude = startLat > lat !== endLat > lat;
    const crossingLng = startLng + ((lat - startLat) / (endLat - startLat)) * (endLng - startLng);
    return spansLatitude && lng < crossingLng;
  });
  return crossedEdges.length % 2 === 1;
}
