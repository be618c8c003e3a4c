/** A failure whose message says all that is needed, so it is shown without a stack trace. */
export class Problem extends Error {}
