import { onCall } from 'firebase-functions/https';
import { z } from 'zod';

import { refusal } from './refusal';

const MAX_NAME_CODE_POINTS = 40;

export const idSchema = z.string().regex(/^[A-Za-z0-9_-]{1,64}$/);

export const nameSchema = z
  .string()
  .trim()
  .refine((name) => Array.from(name).length <= MAX_NAME_CODE_POINTS)
  .nullish()
  // Firestore can't store half an emoji, which a field's length limit may leave.
  .transform((name) => name?.toWellFormed() || null);

/** A callable whose handler runs only for a signed-in caller with well-formed input. */
export function signedInCallable<Input, Output>(
  schema: z.ZodType<Input>,
  handle: (input: Input, uid: string) => Output,
) {
  return onCall<unknown, Output>(({ auth, data }) => {
    if (!auth) throw refusal('signed-out');
    const input = schema.safeParse(data);
    if (!input.success) throw refusal('bad-request');
    return handle(input.data, auth.uid);
  });
}
