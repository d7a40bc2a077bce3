import { getPlaceType, type Gazetteer, type PlaceRow } from '../../src/domain/gazetteer';
import { projectCoordinate } from '../../src/domain/mercator';
import { RAIL_LINES } from '../../src/domain/railLines';
import type { Label, LabelStyle } from './labelLayout';

const MAX_LINE_DISCS = 4;
/** By zoom: a station without KTX trains is labelled when it has this many lines. */
const MIN_LINE_COUNTS: Partial<Record<number, number>> = { 11: 4, 12: 2 };

/** The regions that are one city. The other regions are provinces, which get no label. */
const METROPOLITAN_CITY = /^(서울|부산|대구|인천|광주|대전|울산|세종)/;

function createStyle(fontSize: number, spacing: number): LabelStyle {
  return { fontSize, spacing, weight: 'SemiBold', color: 'placeText' };
}

function createLabel(place: PlaceRow, zoom: number, style: LabelStyle): Label {
  const [, text, latinText, lat, lng] = place;
  return { position: projectCoordinate({ lat, lng }, zoom), text, latinText, style };
}

function createCityLabel(place: PlaceRow, zoom: number, style: LabelStyle): Label {
  const label = createLabel(place, zoom, style);
  return {
    ...label,
    text: METROPOLITAN_CITY.exec(label.text)?.[0] ?? label.text.replace(/[시군]$/, ''),
    latinText: label.latinText?.replace(/-(si|gun)$/, ''),
    // A symbol moves the text aside, which would otherwise hide the whole island.
    symbol: label.text === '울릉군' && zoom <= 8 ? { type: 'landmark' } : undefined,
  };
}

/** Returns no lines for a place that is not a station. */
export function getStationLines(station: PlaceRow): string[] {
  return station[6]?.lines ?? [];
}

function createStationLabel(station: PlaceRow, zoom: number): Label {
  const style: LabelStyle = {
    fontSize: zoom === 14 ? 11 : 10.5,
    weight: 'SemiBold',
    color: 'stationText',
    spacing: { 11: 16, 12: 10, 13: 5 }[zoom] ?? 1,
  };
  const label = createLabel(station, zoom, style);
  const colors = getStationLines(station).flatMap((line) => RAIL_LINES[line]?.color ?? []);
  return {
    ...label,
    text: `${label.text}역`,
    symbol: { type: 'station', colors: colors.slice(0, MAX_LINE_DISCS) },
  };
}

/** Dokdo is not in the gazetteer, and is too small to be seen without a symbol. */
function createDokdoLabel(zoom: number): Label {
  return {
    position: projectCoordinate({ lat: 37.2417, lng: 131.8667 }, zoom),
    text: '독도',
    latinText: 'Dokdo',
    style: createStyle(10.5, 2),
    symbol: { type: 'landmark' },
  };
}

type PlaceLabels = { areas: Label[]; stations: Label[]; neighborhoods: Label[] };

/** Returns label candidates for the places of `gazetteer`, best first. */
export function createPlaceLabels({ places }: Gazetteer, zoom: number): PlaceLabels {
  const selectPlaces = (type: string, minZoom: number, maxZoom: number): PlaceRow[] =>
    zoom >= minZoom && zoom <= maxZoom
      ? places.filter((place) => getPlaceType(place) === type)
      : [];

  const metropolises = selectPlaces('region', 6, 10)
    .filter(([, name]) => METROPOLITAN_CITY.test(name))
    .map((place) => createCityLabel(place, zoom, createStyle(zoom < 8 ? 12 : 15, 2)));
  const cityStyle = createStyle(zoom < 9 ? 10.5 : 12.5, zoom < 9 ? 7 : 5);
  // Ulleung is an island with no city near it, so it is labelled at every zoom.
  const counties = selectPlaces('district', 6, 12).filter(
    ([, name]) => name.endsWith('군') && (zoom >= 8 || name === '울릉군'),
  );
  const cities = [...selectPlaces('city', 6, 12), ...counties].map((place) =>
    createCityLabel(place, zoom, cityStyle),
  );
  const districts = selectPlaces('district', 10, 12)
    .filter(([, name]) => name.endsWith('구'))
    .map((place) => createLabel(place, zoom, createStyle(zoom === 10 ? 10.5 : 12, 6)));

  const stations = selectPlaces('station', 11, 14)
    .filter(
      (place) =>
        getStationLines(place).includes('KTX') ||
        getStationLines(place).length >= (MIN_LINE_COUNTS[zoom] ?? 0),
    )
    .map((place) => createStationLabel(place, zoom));

  const neighborhoodStyle: LabelStyle = {
    fontSize: 10.5,
    weight: 'Medium',
    color: 'mutedText',
    spacing: zoom < 12 ? 16 : 24,
  };
  const neighborhoodName = zoom > 11 ? /^\D+[동읍면]$/ : zoom === 11 ? /[읍면]$/ : /읍$/;
  const neighborhoods = selectPlaces('neighborhood', 10, 14)
    .filter(([, name]) => neighborhoodName.test(name))
    .map((place) => createLabel(place, zoom, neighborhoodStyle));

  return {
    areas: [...metropolises, ...cities, ...districts, createDokdoLabel(zoom)],
    stations,
    neighborhoods,
  };
}
