import { useNavigation, type NavigationAction } from '@react-navigation/native';
import { useMemo, useState, type ComponentProps } from 'react';
import { Sheet } from '../../components/layout/Sheet';
import { ExitGuard } from './ExitGuard';

interface Props extends Omit<ComponentProps<typeof Sheet>, 'onClose' | 'onSunk'> {
  /** What closing would lose, if anything. */
  unsaved?: string | false;
}

/** A sheet as a screen. However it is left, it sinks first. */
export function SheetScreen({ unsaved, ...sheet }: Props) {
  const navigation = useNavigation();
  const [exit, setExit] = useState<NavigationAction>();
  const leave = useMemo(() => exit && (() => navigation.dispatch(exit)), [exit, navigation]);
  return (
    <>
      <Sheet onClose={navigation.goBack} onSunk={leave} {...sheet} />
      <ExitGuard unsaved={unsaved} onExit={setExit} />
    </>
  );
}
