/** Runs jobs one at a time, in order. A job that fails does not stop the next. */
export function createQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(job: () => Promise<Result>): Promise<Result> => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
}

/** How many months long work reads or writes before it lets the screen paint. */
export const MONTHS_PER_BATCH = 12;

/** Lets the screen paint and answer taps before long work goes on. */
export const pause = () => new Promise<void>((resolve) => setTimeout(resolve, 0));

export const succeeds = (work: Promise<unknown>) =>
  work.then(
    () => true,
    () => false,
  );
