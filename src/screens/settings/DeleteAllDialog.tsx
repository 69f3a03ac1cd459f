import { useState } from 'react';
import { TextField } from '../../components/controls/TextField';
import { Banner } from '../../components/feedback/Banner';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { CheckRow } from '../../components/layout/Row';
import { useActions } from '../../hooks/useAppStore';
import { useTask } from '../../hooks/useTask';

const WORD = 'DELETE';

export function DeleteAllDialog({ onClose }: { onClose(): void }) {
  const { deleteAll } = useActions();
  const { run, busy, failure } = useTask();
  const [typed, setTyped] = useState('');
  const [exportsToo, setExportsToo] = useState(false);
  return (
    <ConfirmDialog
      title="Delete all data?"
      message="Every day, note and automatic backup is deleted for good. Your settings stay, and so do exported files unless you tick them."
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
