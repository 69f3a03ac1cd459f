/** A failure whose message is written for the user. */
export class Refusal extends Error {
  readonly detail: string | undefined;

  constructor(message: string, detail?: string) {
    super(message);
    this.detail = detail;
  }
}

export const SAVE_FAILED = "Couldn't save, try again";
export const UNREADABLE_FILE = "This file can't be read";

/** For `catch`: turns whatever a device library threw into words for the user. */
export const refuse = (message: string, detail?: string) => (): never => {
  throw new Refusal(message, detail);
};
