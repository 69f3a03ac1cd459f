import { useState } from 'react';
import { Segmented } from '../../components/controls/Segmented';
import { Card } from '../../components/layout/Card';
import { LinkRow, SwitchRow } from '../../components/layout/Row';
import { formatDate } from '../../core/wording';
import type { DateKey, OfficeTarget } from '../../types/model';
import { HolidaysRow } from '../shared/HolidaysRow';
import { MomentRow } from '../shared/MomentRow';

interface Props {
  target: OfficeTarget;
  automaticStart: DateKey;
  onChange(target: OfficeTarget): void;
}

const DAYS_OFF = [
  { value: 'lower', label: 'Lower the target' },
  { value: 'office', label: 'Count as office days' },
  { value: 'ignore', label: 'Change nothing' },
] as const;

/** The rarer rules, each folded away behind its row. */
export function RulesCard({ target, automaticStart, onChange }: Props) {
  const [open, setOpen] = useState<'daysOff' | 'more'>();
  const { daysOff = 'lower', otherIsOffice = false, carryOver = true, start } = target;
  const set = (patch: Partial<OfficeTarget>) => onChange({ ...target, ...patch });
  const unfolds = (part: typeof open) => ({
    expanded: open === part,
    onPress: () => setOpen(open === part ? undefined : part),
  });

  return (
    <Card>
      <HolidaysRow />
      <LinkRow
        icon="sunny"
        hue="amber"
        title="Leave and holidays"
        caption={DAYS_OFF.find(({ value }) => value === daysOff)?.label}
        {...unfolds('daysOff')}
      />
      {open === 'daysOff' && (
        <Segmented
          label="Leave and holidays"
          options={DAYS_OFF}
          columns={1}
          value={daysOff}
          onChange={(value) => set({ daysOff: value })}
        />
      )}
      <LinkRow
        icon="options"
        hue="neutral"
        title="More rules"
        caption="Other days, start date"
        {...unfolds('more')}
      />
      {open === 'more' && (
        <>
          <SwitchRow
            icon="shapes"
            hue="OTHER"
            title="Other counts as office"
            caption="For client visits and business trips"
            value={otherIsOffice}
            onChange={(on) => set({ otherIsOffice: on })}
          />
          {target.window === 'rolling' && (
            <SwitchRow
              icon="swap-horizontal"
              hue="sky"
              title="Extra days make up for other weeks"
              value={carryOver}
              onChange={(on) => set({ carryOver: on })}
            />
          )}
          <SwitchRow
            icon="play"
            hue="green"
            title="Set a start date"
            caption={`Counting from ${formatDate(start ?? automaticStart)}`}
            value={start !== undefined}
            onChange={(on) => set({ start: on ? automaticStart : undefined })}
          />
          {start && (
            <MomentRow
              mode="date"
              title="Start"
              label="Start date"
              value={start}
              onChange={(date) => set({ start: date })}
            />
          )}
        </>
      )}
    </Card>
  );
}
