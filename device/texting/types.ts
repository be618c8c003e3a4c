/** Opens the phone's messages with the text written, for the user to send. */
export type ComposeText = (phonesE164: string[], text: string) => Promise<unknown>;
