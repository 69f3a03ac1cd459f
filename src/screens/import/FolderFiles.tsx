import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption } from '../../components/basics/Caption';
import { Text } from '../../components/basics/Text';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { PillButton } from '../../components/controls/PillButton';
import { Tappable } from '../../components/controls/Tappable';
import { Banner } from '../../components/feedback/Banner';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { toDateKey, toTimeKey } from '../../core/dates';
import { formatDate, formatTime } from '../../core/wording';
import { useActions, useServices } from '../../hooks/useAppStore';
import { isBackup } from '../../storage/exportFolder';
import { SIZE, SPACE } from '../../theme/scales';
import type { FolderFile } from '../../types/services';

interface Props {
  run(job: () => Promise<unknown>): void;
  onOpen(file: FolderFile, restoring: boolean): Promise<void>;
}

const PAGE_SIZE = 20;

/** The files in the app's folder, each of which can be imported, shared or deleted. */
export function FolderFiles({ run, onOpen }: Props) {
  const { listFiles, shareFile, deleteFile } = useActions();
  const { device } = useServices();
  const [listed, setListed] = useState<FolderFile[] | 'failed'>();
  const [shown, setShown] = useState(PAGE_SIZE);
  const [doomed, setDoomed] = useState<string>();

  const refresh = useCallback(
    () => listFiles().then(setListed, () => setListed('failed')),
    [listFiles],
  );
  useEffect(() => void refresh(), [refresh]);

  if (!listed) return null;
  if (listed === 'failed')
    return (
      <Banner title="Couldn't list your files" actions={[{ label: 'Retry', onPress: refresh }]} />
    );
  if (listed.length === 0) {
    return (
      <Card washed>
        <Row
          icon="folder-open"
          hue="accent"
          title="No files here yet"
          caption="Your exports, and the backups made before imports, appear here. To import any other JSON or CSV file, choose it below."
        />
      </Card>
    );
  }

  function renderFile(file: FolderFile) {
    const { name, size } = file;
    const saved = new Date(file.modifiedAt);
    const when = `${formatDate(toDateKey(saved), 'short')}, ${formatTime(toTimeKey(saved), device.uses24Hours())}`;
    return (
      <View key={name} style={styles.file}>
        <Tappable
          onPress={() => run(() => onOpen(file, false))}
          style={[styles.name, isBackup(name) && styles.wholeLine]}
        >
          <Text variant="strong" growth="large">
            {name}
          </Text>
          <Caption growth="large">
            {size === null ? when : `${when} · ${Math.ceil(size / 1024)} kB`}
          </Caption>
        </Tappable>
        {isBackup(name) && (
          <View style={styles.restore}>
            <PillButton
              label="Restore"
              icon="arrow-undo"
              onPress={() => run(() => onOpen(file, true))}
            />
          </View>
        )}
        <IconButton
          icon="share-outline"
          label={`Share ${name}`}
          onPress={() => run(() => shareFile(name))}
        />
        <IconButton icon="trash-outline" label={`Delete ${name}`} onPress={() => setDoomed(name)} />
      </View>
    );
  }

  const exported = listed.filter(({ name }) => !isBackup(name));
  const backups = listed.filter(({ name }) => isBackup(name));
  return (
    <>
      {exported.length > 0 && (
        <Card washed title="Exported files">
          {exported.slice(0, shown).map(renderFile)}
          {exported.length > shown && (
            <Button
              label="Show older files"
              look="plain"
              onPress={() => setShown(shown + PAGE_SIZE)}
            />
          )}
        </Card>
      )}
      {backups.length > 0 && (
        <Card title="Backups">
          <Caption>Your days and settings as they were before each import.</Caption>
          {backups.map(renderFile)}
        </Card>
      )}
      {doomed !== undefined && (
        <ConfirmDialog
          title="Delete this file?"
          message={`${doomed} is deleted for good. Your calendar does not change.`}
          confirmLabel="Delete"
          onCancel={() => setDoomed(undefined)}
          onConfirm={() => {
            setDoomed(undefined);
            run(() => deleteFile(doomed).finally(refresh));
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  wholeLine: { minWidth: '100%' },
  restore: { flexGrow: 1, alignItems: 'flex-start' },
  file: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginRight: -SPACE.sm },
  name: { flex: 1, minHeight: SIZE.touch, justifyContent: 'center' },
});
