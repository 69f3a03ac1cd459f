import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';

interface Props {
  /** What leaving would lose. While it is set, every way out asks first. */
  unsaved: string | false | undefined;
  /** For a screen that has something to do before it goes. It then dispatches the action itself. */
  onExit?(action: NavigationAction): void;
}

export function ExitGuard({ unsaved, onExit }: Props) {
  const navigation = useNavigation();
  const [asked, setAsked] = useState<NavigationAction>();
  const exit = onExit ?? navigation.dispatch;

  usePreventRemove(Boolean(unsaved || onExit), ({ data: { action } }) => {
    if (!unsaved) exit(action);
    // Only a tapped reminder pops to the tabs. The user did not ask to leave, so it just yields.
    else if (action.type !== 'POP_TO') setAsked(action);
  });

  if (!asked || !unsaved) return null;
  return (
    <ConfirmDialog
      title="Discard changes?"
      message={unsaved}
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      onCancel={() => setAsked(undefined)}
      onConfirm={() => {
        setAsked(undefined);
        exit(asked);
      }}
    />
  );
}
