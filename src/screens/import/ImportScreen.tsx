import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { TapShield } from '../../components/gestures/TapShield';
import { shapeOf } from '../../core/transfer/csvTable';
import { useActions } from '../../hooks/useAppStore';
import type { StackRoutes } from '../../types/routes';
import type { ImportSource } from '../../types/transfer';
import { ExitGuard } from '../shared/ExitGuard';
import { ImportPreview } from './ImportPreview';
import { ImportResult, type Outcome } from './ImportResult';
import { SourcePicker } from './SourcePicker';
import type { Answers } from './useImportPlan';

const FIRST_ANSWERS: Answers = { choices: {}, mode: 'merge' };

/** Three steps: choose a source, check its preview, see the result. Onboarding brings its own source. */
export function ImportScreen({ route, navigation }: NativeStackScreenProps<StackRoutes, 'Import'>) {
  const { updateSettings } = useActions();
  const [pasted, setPasted] = useState('');
  const [source, setSource] = useState(route.params?.source);
  const [previewing, setPreviewing] = useState(source !== undefined);
  const [answers, setAnswers] = useState(FIRST_ANSWERS);
  const [outcome, setOutcome] = useState<Outcome>();
  const endsOnboarding = outcome !== undefined && route.params !== undefined;

  useEffect(() => {
    if (!endsOnboarding) return;
    navigation.goBack();
    void updateSettings({ onboardingDone: true });
  }, [endsOnboarding, navigation, updateSettings]);

  function choose(next: ImportSource, { restoring = false } = {}) {
    // Answers outlast going back to edit the same text.
    if (restoring) setAnswers({ choices: {}, mode: 'replace', withSettings: true });
    else if (next.name !== source?.name) setAnswers(FIRST_ANSWERS);
    else if (shapeOf(next.text) !== shapeOf(source.text))
      setAnswers({ ...answers, choices: { words: answers.choices.words } });
    setSource(next);
    setPreviewing(true);
  }

  if (outcome) return <ImportResult {...outcome} />;
  return (
    <>
      {previewing && source ? (
        <ImportPreview
          source={source}
          answers={answers}
          onAnswer={(patch) => setAnswers({ ...answers, ...patch })}
          onBack={() => setPreviewing(false)}
          onDone={setOutcome}
        />
      ) : (
        <SourcePicker pasted={pasted} onPaste={setPasted} onChoose={choose} />
      )}
      <TapShield after={previewing} />
      <ExitGuard unsaved={pasted !== '' && 'The text you entered has not been imported.'} />
    </>
  );
}
