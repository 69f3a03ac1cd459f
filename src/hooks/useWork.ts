import { useEffect, useState } from 'react';
import type { Work } from '../types/transfer';

const SLICE_MS = 30;

/**
 * Runs long work in slices, between which the screen paints and answers taps. A new `start`
 * abandons the old work; until the new one ends, `result` is the old result and `done` is false.
 */
export function useWork<Result>(start: () => Work<Result>) {
  const [share, setShare] = useState(0);
  const [finished, setFinished] = useState<{ start: typeof start; result: Result }>();

  useEffect(() => {
    const work = start();
    let timer = setTimeout(function runSlice() {
      const deadline = performance.now() + SLICE_MS;
      let step = work.next();
      while (!step.done && performance.now() < deadline) step = work.next();
      setShare(step.done ? 0 : step.value);
      if (step.done) setFinished({ start, result: step.value });
      else timer = setTimeout(runSlice);
    });
    return () => clearTimeout(timer);
  }, [start]);

  return { result: finished?.result, done: finished?.start === start, share };
}
