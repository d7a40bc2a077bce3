import { romanizeName } from '../sources/romanization';
import type { Station } from '../sources/stations';
import type { Place } from './place';

function expandAbbreviations(englishName: string): string {
  return englishName
    .replace(/Univ\b\.?/, 'University')
    .replace("Nat'l", 'National')
    .replace("Int'l", 'International');
}

export function createStationPlace(station: Station, parent: Place | undefined): Place {
  const { name, lines, aliases, lat, lng } = station;
  return {
    type: 'station',
    name,
    parent,
    lines,
    aliases: [
      ...aliases.flatMap((alias) => (/^[가-힣]+$/.test(alias) ? [alias, `${alias}역`] : alias)),
      romanizeName(name.ko.replace(/\(.+\)/, '')),
      expandAbbreviations(name.en),
      name.en.replace("Int'l ", ''),
    ],
    importance: lines.length,
    lat,
    lng,
  };
}
