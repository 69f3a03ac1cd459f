import { useRef, useState } from 'react';
import { Refusal } from '../core/refusal';

/** Runs one job at a time for a screen, ignores taps meanwhile, and holds the job's failure. */
export function useTask() {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<{ title: string; detail?: string }>();

  async function run(job: () => Promise<unknown>) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setFailure(undefined);
    try {
      await job();
    } catch (error) {
      setFailure(
        error instanceof Refusal
          ? { title: error.message, detail: error.detail }
          : { title: "That didn't work, try again" },
      );
    }
    running.current = false;
    setBusy(false);
  }

  return { run, busy, failure, forget: () => setFailure(undefined) };
}
