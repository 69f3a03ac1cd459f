import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Makes a form's change once, and leaves a render later, when its guard has let go. */
export function useFinish() {
  const navigation = useNavigation();
  const [finished, setFinished] = useState(false);

  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);

  function finish(change: () => unknown) {
    if (!finished) change();
    setFinished(true);
  }

  return { finished, finish };
}
