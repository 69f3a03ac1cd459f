// Writes the table of public holidays. date-holidays itself is too large to ship.
import fs from 'node:fs';
import Holidays from 'date-holidays';

const FIRST_YEAR = 2020;
const LAST_YEAR = 2035;
const DAY_MS = 86_400_000;

/** Gives equal texts one place in a list. */
function createPool() {
  const places = new Map();
  return {
    texts: () => [...places.keys()],
    placeOf(text) {
      if (!places.has(text)) places.set(text, places.size);
      return places.get(text).toString(36);
    },
  };
}

const names = createPool();
const series = createPool();

/** Each holiday's days, counted from 1 January of the first year. */
function daysByName(country, state) {
  const calendar = new Holidays({ country, state }, { languages: ['en'] });
  const found = new Map();
  for (let year = FIRST_YEAR; year <= LAST_YEAR; year++) {
    for (const { name, type, date, start, end } of calendar.getHolidays(year, 'en')) {
      // An afternoon or an evening off is still a workday.
      const length = type === 'public' ? Math.floor((end - start) / DAY_MS + 0.25) : 0;
      const startsOnTheEve = Number(date.slice(11, 13)) >= 12;
      const first =
        (Date.parse(date.slice(0, 10)) - Date.UTC(FIRST_YEAR)) / DAY_MS + Number(startsOnTheEve);
      for (let day = first; day < first + length; day++) {
        if (day >= 0) found.set(name, (found.get(name) ?? new Set()).add(day));
      }
    }
  }
  return found;
}

function holidaysOf(country, state) {
  return [...daysByName(country, state)]
    .map(([name, found]) => {
      const days = [...found].sort((a, b) => a - b);
      const steps = days.map((day, index) => (day - (days[index - 1] ?? 0)).toString(36));
      return `${names.placeOf(name)}.${series.placeOf(steps.join(' '))}`;
    })
    .join(' ');
}

const world = new Holidays();
const regions = {};
for (const [country, name] of Object.entries(world.getCountries('en'))) {
  regions[country] = `${name}|${holidaysOf(country)}`;
  for (const [state, stateName] of Object.entries(world.getStates(country, 'en') ?? {})) {
    regions[`${country}-${state}`] = `${stateName}|${holidaysOf(country, state)}`;
  }
}

const table = {
  firstYear: FIRST_YEAR,
  lastYear: LAST_YEAR,
  names: names.texts(),
  series: series.texts(),
  regions,
};
fs.writeFileSync('src/core/holidays/table.json', `${JSON.stringify(table, null, 2)}\n`);
