import { sourceOf } from '../../test/entries';
import { isBackup } from '../storage/exportFolder';
import { fileStem } from './fileNames';
import { monthsFrom } from './periods';

test.each([
  ['Team A', monthsFrom('2027-03'), 'dayperch-team-a-2027-03'],
  ['../R&D: Zoë?', monthsFrom('2027-04', 3), 'dayperch-r-d-zoë-2027-q2'],
  ['/', monthsFrom('2027-02', 3), 'dayperch-2027-02-01-to-2027-04-30'],
  ['Backup', undefined, 'dayperch-backup-2027-03-18'],
])('%s makes a valid name that is no backup’s', (ownerName, range, stem) => {
  expect([
    fileStem(sourceOf([], '2027-03-18', { ownerName }), range),
    isBackup(`${stem}.json`),
  ]).toEqual([stem, false]);
});
