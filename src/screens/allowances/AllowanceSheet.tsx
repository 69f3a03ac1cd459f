import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption } from '../../components/basics/Caption';
import { Text } from '../../components/basics/Text';
import { Button } from '../../components/controls/Button';
import { StatusDots } from '../../components/controls/StatusDots';
import { TextField } from '../../components/controls/TextField';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { UnderSave } from '../../components/layout/Sheet';
import { Spread } from '../../components/layout/Spread';
import { MAX_NAME_LENGTH, MAX_RANGE_DAYS } from '../../constants/limits';
import { STATUS_INFO, STATUSES } from '../../constants/statuses';
import { allowanceYear } from '../../core/allowances';
import { shape } from '../../core/formats/checks';
import { ALLOWANCE_CHECKS } from '../../core/formats/settingsRecord';
import { isSameJson } from '../../core/json';
import { listed } from '../../core/wording';
import { useActions, useAppState, useSetting } from '../../hooks/useAppStore';
import { SPACE } from '../../theme/scales';
import type { Allowance } from '../../types/model';
import type { StackRoutes } from '../../types/routes';
import { MomentRow } from '../shared/MomentRow';
import { SheetScreen } from '../shared/SheetScreen';
import { useFinish } from '../shared/useFinish';

/** Edits the allowance at `index`, or adds one there. */
export function AllowanceSheet({ route }: NativeStackScreenProps<StackRoutes, 'Allowance'>) {
  const { allowance: first, index } = route.params;
  const { updateSettings } = useActions();
  const { finished, finish } = useFinish();
  const all = useSetting('allowances') ?? [];
  const today = useAppState((state) => state.today);
  const [isNew] = useState(index === all.length);
  const [removing, setRemoving] = useState(false);
  const [name, setName] = useState(first.name);
  const [statuses, setStatuses] = useState(first.statuses);
  const [days, setDays] = useState(`${first.days}`);
  const [renews, setRenews] = useState(first.renews);
  const [renewal, setRenewal] = useState(allowanceYear(first, today).start);

  const allowance = {
    ...first,
    name: name.trim(),
    statuses,
    renews,
    days: /^\d+$/.test(days.trim()) ? Number(days) : NaN,
  };
  const errorIn = (field: keyof Allowance, message: string) =>
    ALLOWANCE_CHECKS[field](allowance[field]) ? undefined : message;
  const put = (...added: Allowance[]) =>
    finish(() =>
      updateSettings({ allowances: [...all.slice(0, index), ...added, ...all.slice(index + 1)] }),
    );

  return (
    <SheetScreen
      title="Allowance"
      unsaved={
        !finished &&
        !isSameJson(allowance, first) &&
        'Your changes to this allowance are not saved.'
      }
      footer={
        <>
          <Button
            label="Save"
            disabled={!shape(ALLOWANCE_CHECKS)(allowance)}
            onPress={() => put(allowance)}
          />
          <UnderSave>
            {!isNew && (
              <Button
                label="Remove allowance"
                look="plain"
                hue="danger"
                onPress={() => setRemoving(true)}
              />
            )}
          </UnderSave>
        </>
      }
    >
      <Spread>
        <Text variant="strong">Counts</Text>
        <StatusDots
          name="counts"
          labelOf={(words) => `Counts ${words}`}
          isChosen={(status) => statuses.includes(status)}
          onPress={(pressed) =>
            setStatuses(
              STATUSES.filter((status) => statuses.includes(status) !== (status === pressed)),
            )
          }
        />
      </Spread>
      <Caption tone={statuses.length > 0 ? 'muted' : 'danger'}>
        {errorIn('statuses', 'Pick at least one status') ??
          `Days marked as ${listed(statuses.map((status) => STATUS_INFO[status].words))}.${statuses.includes('LEAVE') ? ' Leave counts on workdays only.' : ''}`}
      </Caption>
      <MomentRow
        mode="date"
        title="Renews yearly"
        label="Renews on"
        value={renewal}
        onChange={(date) => {
          setRenewal(date);
          setRenews(date.slice(5));
        }}
      />
      <View style={styles.fields}>
        <View style={styles.name}>
          <TextField
            label="Name"
            maxLength={MAX_NAME_LENGTH}
            value={name}
            error={errorIn('name', 'Give it a name')}
            onChangeText={setName}
          />
        </View>
        <View style={styles.days}>
          <TextField
            label="Days a year"
            inputMode="numeric"
            value={days}
            error={errorIn('days', `Whole days, up to ${MAX_RANGE_DAYS}`)}
            onChangeText={setDays}
          />
        </View>
      </View>
      {removing && !finished && (
        <ConfirmDialog
          title="Remove this allowance?"
          message="Your days stay as they are."
          confirmLabel="Remove"
          onCancel={() => setRemoving(false)}
          onConfirm={() => put()}
        />
      )}
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: SPACE.sm },
  name: { flex: 3 },
  days: { flex: 2 },
});
