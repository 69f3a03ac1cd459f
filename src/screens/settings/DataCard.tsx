import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/basics/Icon';
import { Text } from '../../components/basics/Text';
import { Banner } from '../../components/feedback/Banner';
import { Card } from '../../components/layout/Card';
import { LinkRow } from '../../components/layout/Row';
import { describeLastBackup } from '../../core/backups';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { useTask } from '../../hooks/useTask';
import { hasNoEntries } from '../../storage/snapshot';
import { RADIUS, SPACE } from '../../theme/scales';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { AutoBackupRow } from '../shared/AutoBackupRow';
import { DeleteAllDialog } from './DeleteAllDialog';

export function DataCard() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const empty = useAppState(hasNoEntries);
  const { backUpNow } = useActions();
  const { run, busy, failure } = useTask();
  const lastBackup = useAppState((state) => describeLastBackup(state.settings));
  const [deleting, setDeleting] = useState(false);

  return (
    <Card title="Your data">
      <View style={styles.notice}>
        <Icon name="lock-closed" size={18} color={colors.accent} />
        <Text variant="caption" style={styles.words}>
          Your data lives only on this phone until you back it up. A lost phone takes it along.
        </Text>
      </View>
      <LinkRow
        icon="shield-checkmark"
        hue="green"
        title="Back up now"
        caption={lastBackup}
        disabled={empty || busy}
        onPress={() => run(backUpNow)}
      />
      <AutoBackupRow />
      {failure && <Banner {...failure} />}
      <LinkRow
        testID="open-export"
        icon="share"
        hue="accent"
        title="Export"
        caption={empty ? 'No days to export yet' : 'A full backup or a spreadsheet'}
        disabled={empty}
        onPress={() => navigation.navigate('Export')}
      />
      <LinkRow
        testID="open-import"
        icon="download"
        hue="sky"
        title="Import"
        caption="From a file or pasted text"
        onPress={() => navigation.navigate('Import')}
      />
      <LinkRow
        testID="open-delete-all"
        icon="trash"
        hue="danger"
        title="Delete all data"
        onPress={() => setDeleting(true)}
      />
      {deleting && <DeleteAllDialog onClose={() => setDeleting(false)} />}
    </Card>
  );
}

const useStyles = themedStyles(({ hues }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.button,
    backgroundColor: hues.accent.tint,
  },
  words: { flex: 1 },
}));
