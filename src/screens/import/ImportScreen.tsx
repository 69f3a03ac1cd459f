import { useState } from 'react';
import { DiscardGuard } from '../shared/DiscardGuard';
import { ImportPreview } from './ImportPreview';
import { ImportResult, type Outcome } from './ImportResult';
import { SourcePicker, type Source } from './SourcePicker';

/** Three steps: choose a source, check its preview, see the result. */
export function ImportScreen() {
  const [pasted, setPasted] = useState('');
  const [source, setSource] = useState<Source>();
  const [outcome, setOutcome] = useState<Outcome>();

  if (outcome) return <ImportResult {...outcome} />;
  return (
    <>
      {source ? (
        <ImportPreview source={source} onBack={() => setSource(undefined)} onDone={setOutcome} />
      ) : (
        <SourcePicker pasted={pasted} onPaste={setPasted} onChoose={setSource} />
      )}
      <DiscardGuard active={pasted !== ''} message="The text you entered has not been imported." />
    </>
  );
}
