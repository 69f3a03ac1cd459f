import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { Segmented } from '../../components/controls/Segmented';
import { TextField } from '../../components/controls/TextField';
import { Banner } from '../../components/feedback/Banner';
import { Card } from '../../components/layout/Card';
import { byteLength } from '../../core/json';
import { checkImportSize, textOfFile } from '../../core/transfer/readImport';
import { useActions } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { useTask } from '../../hooks/useTask';
import { isBackup } from '../../storage/exportFolder';
import type { ReadableFile } from '../../types/services';
import type { ImportSource } from '../../types/transfer';
import { ModalScreen } from '../shared/ModalScreen';
import { FolderFiles } from './FolderFiles';

interface Props {
  pasted: string;
  onPaste(text: string): void;
  onChoose(source: ImportSource, how?: { restoring: boolean }): void;
}

const TABS = [
  { value: false, label: 'Files' },
  { value: true, label: 'Paste text' },
];

export function SourcePicker({ pasted, onPaste, onChoose }: Props) {
  const { pickImport } = useActions();
  const { compact } = useLayout();
  const { run, failure, forget } = useTask();
  const [pasting, setPasting] = useState(pasted !== '');

  const open = async (file: ReadableFile, restoring: boolean) =>
    onChoose(
      { name: file.name, text: await textOfFile(file), isBackup: isBackup(file.name) },
      { restoring },
    );

  async function pick() {
    const source = await pickImport();
    if (source) onChoose(source);
  }

  async function previewPasted() {
    checkImportSize(byteLength(pasted));
    onChoose({ name: 'Pasted text', text: pasted });
  }

  return (
    <ModalScreen
      title="Import"
      footer={
        <>
          {failure && <Banner {...failure} />}
          {pasting ? (
            <Button label="Preview" disabled={!pasted.trim()} onPress={() => run(previewPasted)} />
          ) : (
            <Button label="Choose file" icon="folder-open" onPress={() => run(pick)} />
          )}
        </>
      }
    >
      <Segmented
        label="Import from"
        options={TABS}
        value={pasting}
        onChange={(next) => {
          forget();
          setPasting(next);
        }}
      />
      {pasting ? (
        <Card dense>
          <TextField
            testID="import-text"
            label="CSV, JSON or spreadsheet cells"
            placeholder={'date,status,note\n2027-03-18,WFO,Client visit'}
            multiline
            autoCapitalize="none"
            autoCorrect={false}
            value={pasted}
            onChangeText={onPaste}
            style={{ height: compact ? 110 : 220 }}
          />
        </Card>
      ) : (
        <FolderFiles run={run} onOpen={open} />
      )}
    </ModalScreen>
  );
}
