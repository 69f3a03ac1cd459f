import { useState } from 'react';
import { TextField } from '../../components/controls/TextField';
import { Banner } from '../../components/feedback/Banner';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { CheckRow } from '../../components/layout/Row';
import { counted } from '../../core/wording';
import { useActions, useSetting } from '../../hooks/useAppStore';
import { useTask } from '../../hooks/useTask';

const WORD = 'DELETE';

export function DeleteAllDialog({ onClose }: { onClose(): void }) {
  const { deleteAll } = useActions();
  const { run, busy, failure } = useTask();
  const [typed, setTyped] = useState('');
  const [exportsToo, setExportsToo] = useState(false);
  const copies = useSetting('autoBackup')?.files.length ?? 0;
  const elsewhere =
    copies > 0
      ? `Automatic backup’s folder keeps its ${counted(copies, 'file')}, and copies`
      : 'Copies';
  return (
    <ConfirmDialog
      title="Delete all data?"
      message={`Every day and note is deleted for good, with the app’s own backups of them. Your settings stay, and so do exported files unless you tick them. ${elsewhere} that you shared stay where they are.`}
      confirmLabel="Delete"
      confirmDisabled={typed.trim() !== WORD || busy}
      onCancel={onClose}
      onConfirm={() => run(() => deleteAll(exportsToo).then(onClose))}
    >
      <CheckRow label="Also delete exported files" value={exportsToo} onChange={setExportsToo} />
      <TextField
        label={`Type ${WORD} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
      {failure && <Banner {...failure} />}
    </ConfirmDialog>
  );
}
