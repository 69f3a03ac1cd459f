import { useEffect, useEffectEvent, useState } from 'react';
import { TextField } from '../../components/controls/TextField';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { useActions, useSetting } from '../../hooks/useAppStore';

/** The optional name on reports and files. `save` remembers it, and so does leaving. */
export function useOwnerName() {
  const { updateSettings } = useActions();
  const saved = useSetting('ownerName');
  const [typed, setTyped] = useState(saved ?? '');
  const name = typed.trim() || undefined;
  const save = () => void (name !== saved && updateSettings({ ownerName: name }));
  const onLeave = useEffectEvent(save);
  useEffect(() => () => onLeave(), []);
  return {
    name,
    save,
    field: (
      <TextField
        label="Name (optional)"
        placeholder="Yours, or your team’s"
        maxLength={MAX_NAME_LENGTH}
        value={typed}
        onChangeText={setTyped}
      />
    ),
  };
}
