// Walks through every screen and state. `stop(name)` is called at each.
import { recordsFor, SAMPLE_SETTINGS, sampleEntries } from '../dev/sampleData';
import { entry, MARCH } from '../test/entries';

const HISTORY = [...sampleEntries('2027-03-01', 430), ...MARCH];

const MESSY_CSV = [
  'Date;State;Note',
  ...['04', '05', '06', '07', '08', '25'].map((day) => `${day}.01.2027;Remote;`),
  '12.03.2027;WFO;Moved the dentist',
  '13.03.2027;Vacation;',
  '30.02.2027;WFO;',
].join('\n');

export const TOURS = {
  async 'a new user'(app, page, stop) {
    await app.open({ records: {} });
    await app.text('Where did you work today?').waitFor();
    await stop('onboarding');
    await app.press('Next');
    await stop('onboarding-summary');
    await app.press('Next');
    await stop('onboarding-reminder');
    await app.press('Enable');
    await app.press("Don't allow");
    await stop('permission-denied');
    await app.press('Dismiss');
    await stop('calendar-empty');
    await app.tap('tab-summary');
    await stop('summary-empty');
    await app.press('Custom');
    await page.getByLabel('From', { exact: true }).fill('2027-05-01');
    await stop('summary-invalid-range');
    await app.tap('tab-settings');
    await app.tap('open-import');
    await stop('import-empty');
    await app.press('Paste text');
    await page
      .getByTestId('import-text')
      .fill('03/04/2026,Home,Head office\n04/05/2026,Office,Depot');
    await stop('import-paste');
    await app.press('Preview');
    await app.press('Day first');
    await app.text('What do these words mean?').waitFor();
    await stop('import-questions');
    await app.press('Column 2: Status');
    await app.button('Ignore').hover();
    await stop('import-columns');
  },

  async 'the calendar and summary'(app, page, stop) {
    const entries = HISTORY.filter(({ date }) => date !== '2027-03-17' && date !== '2027-03-18');
    const longNote = entry('2027-03-10', 'OTHER', 'A long day of talks. '.repeat(24).slice(0, 500));
    await app.open({
      entries: [...entries, longNote],
      settings: { ...SAMPLE_SETTINGS, lastShared: '2027-03-01' },
    });
    await app.text('Yesterday').waitFor();
    await stop('calendar-missed');
    await app.tap('missed-WFH');
    await app.tap('today-WFO');
    await stop('calendar-marked');
    await page.clock.fastForward(5000);
    await stop('calendar');
    await app.press('Quick fill');
    await app.tap('fill-LEAVE');
    await app.press('Next month');
    await app.press('Next month');
    await app.day('2027-05-31').click();
    await stop('quick-fill-six-rows');
    await app.day('2027-05-31').click();
    await page.clock.fastForward(5000);
    await app.press('Done');
    await app.press('Today');
    await app.day('2027-03-10').click();
    await stop('day-long-note');
    await app.tap('sheet-WFO');
    await app.press('Close');
    await stop('discard');
    await app.press('Discard');
    await app.press('March 2027');
    await app.press('Previous year');
    await stop('year');
    await app.press('Close');
    await app.tap('tab-summary');
    await stop('summary');
    await app.press('This quarter');
    await app.text('Week by week').evaluate((title) => title.scrollIntoView());
    await stop('summary-quarter');
    await app.press('This year');
    await app.press('Previous period');
    await app.text('Month by month').evaluate((title) => title.scrollIntoView());
    await stop('summary-year');
    await app.tap('office-target');
    await stop('target');
  },

  async 'the rules'(app, page, stop) {
    await app.open({ entries: HISTORY });
    await app.text('Automatic backup').hover({ force: true });
    await stop('backup-advice');
    await app.press('Later');
    await app.tap('today-WFH');
    await stop('target-offer');
    await app.press(/^Set an office target/);
    await app.press('Best 8 of 12 weeks');
    await stop('target-rolling');
    await app.press(/^More rules/);
    await page.getByRole('switch', { name: 'Set a start date' }).click();
    await stop('target-rules');
    await app.press(/^Public holidays/);
    await stop('region');
    await app.press('United Kingdom');
    await app.press('England');
    await page.getByRole('switch', { name: 'Good Friday' }).click();
    await stop('holidays');
    await app.press('Add a holiday');
    await stop('own-holiday');
    await app.press('Save');
    await app.press('Done');
    await app.press('Save');
    await stop('calendar-rolling');
    await app.tap('tab-settings');
    await page.getByRole('checkbox', { name: 'Friday' }).click();
    await app.press('Change');
    await stop('work-week');
    await app.press(/^Usual week/);
    await app.tap('usual-2-WFO');
    await stop('usual-week');
  },

  async 'looking back'(app, page, stop) {
    await app.open({
      entries: HISTORY.filter(({ date }) => !/2027-03-(08|09|18)/.test(date)),
      settings: SAMPLE_SETTINGS,
    });
    await app.tap('open-days');
    await page.getByTestId('days-search').fill('client');
    await stop('days');
    await page.getByTestId('days-search').fill('zebra');
    await stop('days-empty');
    await app.press('Close');
    await app.tap('tab-summary');
    await app.tap('unmarked');
    await app.tap('mark-2027-03-09-WFO');
    await stop('days-unmarked');
    await app.press('Close');
    await page.getByTestId('allowance-1').hover();
    await stop('summary-allowances');
    await app.tap('allowance-0');
    await stop('allowance');
    await app.press('Close');
    await app.tap('open-report');
    await stop('report');
    await app.press('Close');
    await app.tap('tab-settings');
    await app.press(/^Allowances/);
    await stop('allowances');
  },

  async 'settings and files'(app, page, stop) {
    await app.open({ entries: HISTORY, settings: { ...SAMPLE_SETTINGS, reminderEnabled: true } });
    await app.tap('tab-settings');
    await stop('settings');
    await app.press('WFH colour');
    await stop('settings-colour');
    await page.getByTestId('open-delete-all').scrollIntoViewIfNeeded();
    await stop('settings-data');
    await app.tap('open-delete-all');
    await stop('delete-all');
    await app.press('Cancel');
    await app.press(/^About/);
    await stop('about');
    await app.press('Close');
    await app.tap('open-export');
    await app.press('CSV');
    await app.press('Range');
    await app.press('Export');
    await app.text('dayperch-2027-03.csv').waitFor();
    await stop('export');
    await app.press('Close');
    await app.paste(MESSY_CSV);
    await app.press('“Remote”: Skip');
    await app.press('WFH');
    await stop('import');
    await app.press('See conflicts and skipped rows');
    await stop('import-details');
    await app.press('Close');
    await app.press('Confirm');
    await app.text('7 imported, 2 skipped').waitFor();
    await stop('import-result');
    await app.press('Done');
    await app.tap('open-import');
    await stop('import-files');
  },

  async 'storage faults'(app, page, stop) {
    await app.open({ records: { ...recordsFor(MARCH), 'entries:2027-02': '{"2027-02-01":{"da' } });
    await app.text('Found damaged data in February 2027').waitFor();
    await app.failWrites(true);
    await app.tap('today-WFH');
    await app.text("Couldn't save, try again").waitFor();
    await stop('storage-faults');
    await app.failWrites(false);
    await app.press('OK');
    await app.leave();
    await page.evaluate(() => localStorage.clear());
    await page.reload();
    await app.text('18 days and your settings can be restored').waitFor();
    await stop('safety-copy');
    await app.press('Restore');
    await app.button(/^Thursday 18 March 2027, work from home/).waitFor();
  },
};
