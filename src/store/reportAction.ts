import { describeUnknown } from '../core/day';
import { fileStem } from '../core/fileNames';
import { Refusal, refuse } from '../core/refusal';
import { paperFor } from '../core/report/page';
import { monthMissingFromReport, writeReport, type ReportOptions } from '../core/report/report';
import type { Logbook } from '../storage/logbook';
import { pause } from '../storage/queue';
import { areSettingsUnreadable } from '../storage/snapshot';
import type { Services } from '../types/services';
import type { StateStore } from './state';

/** Makes a period's PDF and opens the share sheet. Rejects with a `Refusal`. */
export const createReportAction =
  (state: StateStore, logbook: Logbook, { printer, device }: Services) =>
  async (options: ReportOptions, onProgress: (share: number) => void) => {
    await logbook.catchUp();
    const source = state.getState();
    const unknown = monthMissingFromReport(source, options.range);
    if (unknown || areSettingsUnreadable(source)) {
      throw new Refusal(
        unknown ? describeUnknown(source, unknown) : "Couldn't read your settings",
        'A report without it would be wrong. Try again.',
      );
    }

    const paper = paperFor(device.country());
    const work = writeReport(source, options, paper);
    let step = work.next();
    for (; !step.done; step = work.next()) {
      onProgress(step.value);
      await pause();
    }
    await printer
      .sharePdf(`${fileStem(source, options.range)}.pdf`, step.value, paper)
      .catch(refuse("Couldn't make the report, try again"));
  };
