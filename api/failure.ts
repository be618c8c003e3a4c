/** The server's answer of no, in the user's words. Sending the same again will not help. */
export class Refused extends Error {
  readonly field: string | undefined;

  constructor(message: string, field?: string) {
    super(message);
    this.field = field;
  }
}
