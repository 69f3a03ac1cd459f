/** A failure whose message is written for the user. */
export class Refusal extends Error {
  readonly detail: string | undefined;

  constructor(message: string, detail?: string, cause?: unknown) {
    super(message, { cause });
    this.detail = detail;
  }
}

export const SAVE_FAILED = "Couldn't save, try again";
export const UNREADABLE_FILE = "This file can't be read";

export const UPDATE_NEEDED = 'Update Dayperch to change your data';

/** For `catch`: turns whatever a device library threw into words for the user. */
export const refuse =
  (message: string, detail?: string) =>
  (cause: unknown): never => {
    throw cause instanceof Refusal ? cause : new Refusal(message, detail, cause);
  };

/** An error's text, and that of whatever caused it. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}\nCaused by: ${describeError(error.cause)}` : error.message;
}
