import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { View } from 'react-native';
import { Caption } from '../../components/basics/Caption';
import { Progress } from '../../components/charts/Meter';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { CheckRow } from '../../components/layout/Row';
import { formatRange } from '../../core/wording';
import { useActions } from '../../hooks/useAppStore';
import { useTask } from '../../hooks/useTask';
import { useTheme } from '../../theme/useTheme';
import type { StackRoutes } from '../../types/routes';
import { SheetScreen } from '../shared/SheetScreen';
import { useOwnerName } from '../shared/useOwnerName';

export function ReportSheet({ route }: NativeStackScreenProps<StackRoutes, 'Report'>) {
  const { range } = route.params;
  const { shareReport } = useActions();
  const { hues } = useTheme();
  const { run, busy, failure } = useTask();
  const owner = useOwnerName();
  const [everyDay, setEveryDay] = useState(false);
  const [notes, setNotes] = useState(false);
  const [share, setShare] = useState(0);

  function create() {
    setShare(0);
    owner.save();
    return shareReport({ range, everyDay, notes, colors: hues }, setShare);
  }

  return (
    <SheetScreen
      title="Report"
      subtitle={formatRange(range)}

      footer={
        <>
          {failure && <Banner {...failure} />}
          {busy && <Progress label="Making the report…" share={share} />}
          <Button
            label="Share PDF"
            icon="share-outline"
            disabled={busy}
            onPress={() => run(create)}
          />
        </>
      }
    >
      <Caption>Totals, a table by month and small calendars, ready to hand over.</Caption>
      <View>
        <CheckRow label="List every day" value={everyDay} onChange={setEveryDay} />
        <CheckRow label="Include notes" value={notes} onChange={setNotes} />
      </View>
      {owner.field}
    </SheetScreen>
  );
}
