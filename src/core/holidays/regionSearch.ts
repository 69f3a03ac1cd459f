import { fold } from '../searchText';
import { allRegions, countryOf, type Region } from './regions';

/** What people type for countries whose names and codes say otherwise. */
const SHORT_NAMES: Record<string, string> = { uk: 'GB', usa: 'US', uae: 'AE' };

const isCountry = ({ code }: Region) => code === countryOf(code);

function alphabetical(regions: readonly Region[]) {
  const keyed = regions.map((region) => ({ region, key: fold(region.name) }));
  return keyed.sort((a, b) => (a.key < b.key ? -1 : 1)).map(({ region }) => region);
}

export const statesOf = (country: string) =>
  alphabetical(allRegions().filter(({ code }) => code.startsWith(`${country}-`)));

/** The countries or, given a search, the countries and states that match. The phone's own come first. */
export function findRegions(search: string, phoneCountry: string | undefined): Region[] {
  const wanted = fold(search.trim());
  const wantedCode = SHORT_NAMES[wanted] ?? wanted.toUpperCase();
  const found = alphabetical(
    allRegions().filter((region) =>
      wanted ? region.code === wantedCode || fold(region.name).includes(wanted) : isCountry(region),
    ),
  );
  const rank = (region: Region) =>
    [
      region.code === wantedCode,
      countryOf(region.code) === phoneCountry,
      isCountry(region),
      true,
    ].indexOf(true);
  return [0, 1, 2, 3].flatMap((place) => found.filter((region) => rank(region) === place));
}
