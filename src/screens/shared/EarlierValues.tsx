import { useState } from 'react';
import { IconButton } from '../../components/controls/IconButton';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { Row } from '../../components/layout/Row';
import { removeEarlierValue, spansOf } from '../../core/datedRules';
import { formatDate } from '../../core/wording';
import { useActions, useAppState } from '../../hooks/useAppStore';
import type { DatedRule, DateKey, Settings } from '../../types/model';

interface Props<Rule extends DatedRule> {
  rule: Rule;
  describe(value: NonNullable<Settings[Rule]>): string;
}

/** What a rule was before, newest first. Removing one gives its days the value that followed it. */
export function EarlierValues<Rule extends DatedRule>({ rule, describe }: Props<Rule>) {
  const { updateSettings } = useActions();
  const settings = useAppState((state) => state.settings);
  const [doomed, setDoomed] = useState<DateKey>();
  return (
    <>
      {spansOf(settings, rule)
        .slice(0, -1)
        .reverse()
        .map(({ end, value }) => (
          <Row
            key={end}
            icon="time"
            hue="neutral"
            title={value ? describe(value) : 'Off'}
            caption={`Until ${formatDate(end)}`}
          >
            <IconButton
              icon="trash-outline"
              label={`Remove the rule until ${formatDate(end)}`}
              onPress={() => setDoomed(end)}
            />
          </Row>
        ))}
      {doomed && (
        <ConfirmDialog
          title="Remove this earlier rule?"
          message={`Its days, up to ${formatDate(doomed)}, will be counted by the rule that followed it.`}
          confirmLabel="Remove"
          onCancel={() => setDoomed(undefined)}
          onConfirm={() => {
            void updateSettings(removeEarlierValue(settings, rule, doomed));
            setDoomed(undefined);
          }}
        />
      )}
    </>
  );
}
