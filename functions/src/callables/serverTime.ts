import { z } from 'zod';

import { signedInCallable } from '../request';

export const serverTime = signedInCallable(z.unknown(), () => ({ now: Date.now() }));
