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

  const target = tidyTarget(draft);
  const changed = !saved || !isSameTarget(saved, target);
  const fromFor = (value?: OfficeTarget) =>
    chosen ? chosen.from : changeDate(source, 'officeTarget', value);
  const patchFor = (value?: OfficeTarget) =>
    changeRule(settings, 'officeTarget', value, fromFor(value));
  const patch = changed ? patchFor(target) : {};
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
        onChoose={(preset) => setDraft(withPreset(target, preset))}
      />
      <AmountCard target={target} onChange={setDraft}>
        {changed && <AppliesFrom from={fromFor(target)} onChange={(from) => choose({ from })} />}
      </AmountCard>
      {preview && (
        <>
          <Caption style={styles.label}>With your days so far</Caption>
          <TargetCard card={preview} testID="target-preview" />
        </>
      )}
      <RulesCard target={target} automaticStart={automaticStart(source)} onChange={setDraft} />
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
          onPress={() => save(patchFor())}
        />
      )}
    </ModalScreen>
  );
}

const styles = StyleSheet.create({ label: { marginLeft: SPACE.xs, marginBottom: -SPACE.xs } });
