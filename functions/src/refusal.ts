import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';

const ERROR_CODES = {
  'signed-out': 'unauthenticated',
  'bad-request': 'invalid-argument',
  'unknown-code': 'not-found',
  'expired-code': 'failed-precondition',
  'too-many-attempts': 'resource-exhausted',
  'in-another-family': 'failed-precondition',
  'family-full': 'resource-exhausted',
  'not-member': 'permission-denied',
  'not-owner': 'permission-denied',
} satisfies Record<string, FunctionsErrorCode>;

/** The app goes by the reason, since a function that is not deployed also answers `not-found`. */
export const refusal = (reason: keyof typeof ERROR_CODES, details?: { familyId: string }): HttpsError =>
  new HttpsError(ERROR_CODES[reason], reason, { reason, ...details });
