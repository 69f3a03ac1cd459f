import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { TextField } from '../../components/controls/TextField';
import { SwitchRow } from '../../components/layout/Row';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { useActions, useSetting } from '../../hooks/useAppStore';
import type { StackRoutes } from '../../types/routes';
import { MomentRow } from '../shared/MomentRow';
import { SheetScreen } from '../shared/SheetScreen';
import { useFinish } from '../shared/useFinish';

export function OwnHolidaySheet({ route }: NativeStackScreenProps<StackRoutes, 'OwnHoliday'>) {
  const { updateSettings } = useActions();
  const others = useSetting('ownHolidays') ?? [];
  const { finished, finish } = useFinish();
  const [date, setDate] = useState(route.params.date);
  const [everyYear, setEveryYear] = useState(false);
  const [name, setName] = useState('');
  const add = () =>
    updateSettings({
      ownHolidays: [...others, { date, everyYear, name: name.trim() || 'Holiday' }],
    });

  return (
    <SheetScreen
      title="Add a holiday"
      unsaved={name.trim() !== '' && !finished && 'This holiday is not saved.'}
      footer={<Button label="Save" onPress={() => finish(add)} />}
    >
      <MomentRow mode="date" title="Date" label="Date" value={date} onChange={setDate} />
      <SwitchRow
        icon="repeat"
        hue="sky"
        title="Every year"
        value={everyYear}
        onChange={setEveryYear}
      />
      <TextField
        label="Name"
        placeholder="Company day, Diwali…"
        maxLength={MAX_NAME_LENGTH}
        value={name}
        onChangeText={setName}
      />
    </SheetScreen>
  );
}
