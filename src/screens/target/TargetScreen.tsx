import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Caption } from '../../components/basics/Caption';
import { Button } from '../../components/controls/Button';
import { Pills } from '../../components/controls/Pills';
import { Card } from '../../components/layout/Card';
import { changeRule } from '../../core/datedRules';
import { monthOf } from '../../core/dates';
import { monthsFrom } from '../../core/periods';
import { changeDate } from '../../core/ruleChanges';
import { targetCardFor } from '../../core/target/card';
import {
  describeTarget,
  isSameTarget,
  TARGET_PRESETS,
  tidyTarget,
  withPreset,
} from '../../core/target/editing';
import { automaticStart } from '../../core/target/windows';
import { formatDay } from '../../core/wording';
import { useActions } from '../../hooks/useAppStore';
import { useDaySource } from '../../hooks/useDaySource';
import { SPACE } from '../../theme/scales';
import type { DateKey, OfficeTarget, Settings } from '../../types/model';
import { AppliesFrom } from '../shared/AppliesFrom';
import { EarlierValues } from '../shared/EarlierValues';
import { ModalScreen } from '../shared/ModalScreen';
import { TargetCard } from '../shared/TargetCard';
import { AmountCard } from './AmountCard';
import { RulesCard } from './RulesCard';

const PRESETS = TARGET_PRESETS.map(({ name, target }) => ({
  label: name,
  value: target as OfficeTarget,
}));

export function TargetScreen() {
  const navigation = useNavigation();
  const { updateSettings } = useActions();
  const source = useDaySource();
  const { settings, today } = source;
  const saved = settings.officeTarget;
  const [draft, setDraft] = useState<OfficeTarget>(saved ?? TARGET_PRESETS[0].target);
  const [chosen, choose] = useState<{ from: DateKey | undefined }>();

  const changed = !saved || !isSameTarget(saved, draft);
  // A new rule takes up the first day of the week as it is set now.
  const isNewRule = !saved || !isSameTarget({ ...saved, start: draft.start }, draft);
  const target = tidyTarget({
    ...draft,
    firstDayOfWeek: isNewRule ? undefined : saved.firstDayOfWeek,
  });
  const edit = (next: OfficeTarget) => setDraft({ ...next, firstDayOfWeek: saved?.firstDayOfWeek });
  const from = chosen ? chosen.from : changeDate(source, 'officeTarget', target);
  const patch = changed ? changeRule(settings, 'officeTarget', target, from) : {};
  const offFrom = changeDate(source, 'officeTarget');
  const preview = targetCardFor(
    { ...source, settings: { ...settings, ...patch } },
    monthsFrom(monthOf(today)),
  );

  function save(change: Partial<Settings>) {
    void updateSettings({ ...change, targetOffered: true });
    navigation.goBack();
  }

  return (
    <ModalScreen title="Office target" footer={<Button label="Save" onPress={() => save(patch)} />}>
      <Pills
        label="Presets"
        options={PRESETS}
        isChosen={(preset) => isSameTarget(withPreset(target, preset), target)}
        onChoose={(preset) => edit(withPreset(target, preset))}
      />
      <AmountCard target={target} onChange={edit}>
        {changed && <AppliesFrom from={from} onChange={(date) => choose({ from: date })} />}
      </AmountCard>
      {preview && (
        <>
          <Caption style={styles.label}>With your days so far</Caption>
          <TargetCard card={preview} testID="target-preview" />
        </>
      )}
      <RulesCard target={target} automaticStart={automaticStart(source)} onChange={edit} />
      {settings.earlier?.officeTarget && (
        <Card title="Earlier targets">
          <EarlierValues rule="officeTarget" describe={describeTarget} />
        </Card>
      )}
      {saved && (
        <Button
          label="Turn off target"
          look="plain"
          hue="danger"
          onPress={() => save(changeRule(settings, 'officeTarget', undefined, offFrom))}
        />
      )}
      {saved && offFrom && (
        <Caption centered>{`Days before ${formatDay(offFrom)} would keep it.`}</Caption>
      )}
    </ModalScreen>
  );
}

const styles = StyleSheet.create({ label: { marginLeft: SPACE.xs, marginBottom: -SPACE.xs } });
