import {
  days,
  entry,
  MARCH,
  routine,
  sourceOf,
  tuesdayToThursday,
  weeksOf,
} from '../../../test/entries';
import { monthsOf } from '../dates';
import { monthsFrom } from '../periods';
import { targetCardFor } from './card';
import { TARGET_PRESETS } from './editing';

const [THREE_A_WEEK, SIXTY_A_MONTH, TEN_A_MONTH, BEST_8] = TARGET_PRESETS.map(
  ({ target }) => target,
);

const cardOn = (
  today,
  officeTarget,
  entries,
  { month = today.slice(0, 7), months = 1, ...settings } = {},
) =>
  targetCardFor(sourceOf(entries, today, { officeTarget, ...settings }), monthsFrom(month, months));

const LONG_BEFORE = entry('2026-01-05', 'WFH');

describe('3 days a week', () => {
  test('kept every week is met in every month', () => {
    const entries = routine('2026-01-01', '2027-12-31', tuesdayToThursday);
    expect(cardOn('2027-03-18', THREE_A_WEEK, entries, { month: '2027-01' }).headline).toBe(
      '4 of 4 weeks met',
    );
    for (const month of monthsOf({ start: '2027-01', end: '2027-12' }))
      expect(cardOn('2028-03-01', THREE_A_WEEK, entries, { month }).headline).toMatch(
        /^(\d) of \1 weeks met/,
      );
  });

  test('is not met by weeks of 0, 4, 4, 4', () => {
    expect(
      cardOn('2027-03-18', THREE_A_WEEK, weeksOf('2027-02-01', [0, 4, 4, 4]), { month: '2027-02' }),
    ).toMatchObject({
      headline: '3 of 4 weeks met',
      detail: 'Short in the week of 1 Feb',
      mood: 'late',
    });
  });

  test.each([
    ['lower', [2, 2, 1, 0]],
    ['office', [2, 1, 0, 0]],
    ['ignore', [3, 3, 1, 0]],
  ])('with 1, 2, 4 and 5 days of leave that %s needs %j', (daysOff, needs) => {
    const needed = (leave) =>
      cardOn('2027-03-15', { ...THREE_A_WEEK, daysOff }, [
        LONG_BEFORE,
        ...days('2027-03', { LEAVE: [15, 16, 17, 18, 19].slice(0, leave) }),
      ]).bar.length;
    expect([1, 2, 4, 5].map(needed)).toEqual(needs);
  });

  test('shows this week, with the month’s tally beside it', () => {
    expect(cardOn('2027-03-18', THREE_A_WEEK, MARCH)).toMatchObject({
      headline: '1 more office day',
      caption: 'This week · 3 days a week',
      detail: '2 of 3 · 1 day left',
      tally: 'March: 2 of 2 weeks met',
    });
  });

  test('counts usual office days as planned, today’s too, but never past ones', () => {
    const usualWeek = { 1: 'WFO', 2: 'WFO', 3: 'WFO', 4: 'WFO' };
    expect(
      cardOn('2027-03-17', THREE_A_WEEK, [LONG_BEFORE, entry('2027-03-16', 'WFO')], { usualWeek }),
    ).toMatchObject({
      headline: 'On track',
      detail: '1 of 3 · 2 planned',
    });
  });

  test('gives the days needed and planned for a month ahead', () => {
    expect(
      cardOn('2027-03-18', THREE_A_WEEK, [...MARCH, entry('2027-05-04', 'WFO')], {
        month: '2027-05',
      }),
    ).toMatchObject({
      headline: '12 office days needed',
      detail: '1 planned',
    });
  });

  test('leaves the weeks of an earlier target met', () => {
    const earlier = {
      officeTarget: [{ until: '2027-07-04', value: { ...THREE_A_WEEK, amount: 2 } }],
    };
    expect(
      cardOn('2027-07-20', THREE_A_WEEK, weeksOf('2027-03-29', Array(14).fill(2)), {
        earlier,
        month: '2027-04',
        months: 3,
      }),
    ).toMatchObject({
      headline: '13 of 13 weeks met',
      caption: 'Apr – Jun · 2 days a week',
    });
  });
});

const RUN = [3, 3, 0, 3, 3, 0, 3, 3];

test.each([
  ['No office days needed', '2027-04-23', THREE_A_WEEK, [entry('2027-04-23', 'WFH')]],
  ['4 more office days', '2027-04-20', SIXTY_A_MONTH, [entry('2027-04-20', 'WFO')]],
  ['Started part-way', '2027-04-30', SIXTY_A_MONTH, [entry('2027-04-20', 'WFO')]],
  [
    '6 more office days',
    '2027-03-15',
    TEN_A_MONTH,
    [LONG_BEFORE, ...days('2027-03', { LEAVE: [1, 2, 3, 4, 5], WFO: [9, 10] })],
  ],
  ['Target met', '2027-03-22', BEST_8, weeksOf('2027-01-04', [...RUN, 0, 3, 3])],
  ['2 more office days', '2027-03-22', BEST_8, weeksOf('2027-01-04', [...RUN, 0, 1, 4])],
  ['2 office days short', '2027-03-26', BEST_8, weeksOf('2027-01-04', [...RUN, 0, 1, 4])],
  [
    '3 more office days',
    '2027-03-22',
    { ...BEST_8, carryOver: false },
    weeksOf('2027-01-04', [...RUN, 0, 1, 4]),
  ],
  [
    '4 more office days',
    '2027-03-22',
    { amount: 60, unit: 'percent', window: 'rolling', weeks: 4, best: 4 },
    weeksOf('2027-03-01', [4, 2, 2]),
  ],
])('the headline is "%s" on %s', (headline, today, target, entries) => {
  expect(cardOn(today, target, entries).headline).toBe(headline);
});

test('England’s two holidays lower March to 13', () => {
  const entries = routine(
    '2027-03-01',
    '2027-03-30',
    (weekday, date) => !/-2[69]$/.test(date) && tuesdayToThursday(weekday),
  );
  expect(cardOn('2027-03-30', SIXTY_A_MONTH, entries, { holidayRegion: 'GB-ENG' })).toMatchObject({
    headline: 'Target met',
    detail: '13 of 13',
  });
});

test('the headline’s number is the gap, also when too few days are left', () => {
  expect(
    cardOn('2027-03-18', SIXTY_A_MONTH, days('2027-03', { WFO: [1, 2], WFH: [3, 4, 5, 8] })),
  ).toMatchObject({
    headline: '12 more office days',
    detail: '2 of 14 · only 10 days left · 7 past days unmarked',
    mood: 'late',
  });
});

test('a month and its quarter give one verdict on a quarterly target', () => {
  const quarterly = { ...SIXTY_A_MONTH, window: 'quarter' };
  const [month, quarter] = [{ month: '2027-02' }, { month: '2027-01', months: 3 }].map((period) =>
    cardOn('2027-04-10', quarterly, [LONG_BEFORE, ...weeksOf('2027-02-01', [5, 5, 5, 5])], period),
  );
  expect([month.headline, month]).toEqual(['19 office days short', quarter]);
});

test('a rolling target looks ahead, and says when it assumes', () => {
  const leave = routine('2027-03-29', '2027-04-02', () => 'LEAVE');
  expect(
    cardOn('2027-03-22', BEST_8, [...weeksOf('2027-01-04', [...RUN, 0, 3, 3]), ...leave]).notes,
  ).toEqual(['At this pace the week of 29 Mar falls short']);
  expect(cardOn('2027-03-18', BEST_8, MARCH).notes).toContain('Assuming earlier weeks met it');
});

test.each([
  [BEST_8, '2027-02', "Couldn't read February 2027"],
  [THREE_A_WEEK, '2027-02', '1 more office day'],
  [{ ...SIXTY_A_MONTH, window: 'quarter' }, '2025-06', "Couldn't read June 2025"],
])(
  'only a verdict that an unread month could change is withheld: %#',
  (officeTarget, month, headline) => {
    const source = {
      ...sourceOf(MARCH, '2027-03-18', { officeTarget }),
      unreadMonths: new Set([month]),
    };
    expect(targetCardFor(source, monthsFrom('2027-03')).headline).toBe(headline);
  },
);

test('editing a rolling target wipes no shortfall', () => {
  const earlier = { officeTarget: [{ until: '2027-03-21', value: BEST_8 }] };
  expect(
    cardOn(
      '2027-03-22',
      { ...BEST_8, otherIsOffice: true },
      weeksOf('2027-01-04', [...RUN, 0, 1, 4]),
      { earlier },
    ),
  ).toMatchObject({ headline: '2 more office days', notes: [] });
});

test('a shortfall that no day can close says so', () => {
  expect(
    cardOn('2027-03-22', { ...BEST_8, carryOver: false }, weeksOf('2027-01-04', Array(11).fill(2))),
  ).toMatchObject({
    headline: '8 office days short',
    detail: "0 of 3 · earlier weeks can't be made up",
  });
});

test('a target that has yet to begin says when, or what it will need', () => {
  const earlier = { officeTarget: [{ until: '2027-04-04', value: null }] };
  expect(cardOn('2027-03-18', THREE_A_WEEK, MARCH, { earlier }).detail).toBe(
    'Counting from 5 April 2027',
  );
  expect(cardOn('2027-03-02', { ...THREE_A_WEEK, start: '2027-03-03' }, []).headline).toBe(
    '10 office days needed',
  );
});
