import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';

/** An answer of no, worded for the user. The app tells it from a fault by `details.refused`. */
export const refusal = (code: FunctionsErrorCode, message: string): HttpsError =>
  new HttpsError(code, message, { refused: true });
