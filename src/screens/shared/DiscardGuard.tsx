import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';

/** While `active`, every way out of the screen asks first. */
export function DiscardGuard({ active, message }: { active: boolean; message: string }) {
  const navigation = useNavigation();
  const [exit, setExit] = useState<NavigationAction>();

  usePreventRemove(active, ({ data }) => {
    // Only a tapped reminder pops to the tabs. The user did not ask to leave, so it just yields.
    if (data.action.type !== 'POP_TO') setExit(data.action);
  });

  if (!exit) return null;
  return (
    <ConfirmDialog
      title="Discard changes?"
      message={message}
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      onCancel={() => setExit(undefined)}
      onConfirm={() => navigation.dispatch(exit)}
    />
  );
}
