import * as z from 'zod';

import { createShortTextSchema, emailAddressSchema, idSchema, timestampSchema } from '../records/index.ts';

export const SIGN_IN_CODE_LENGTH = 6;

export const requestCodeBodySchema = z.object({ email: emailAddressSchema });

export const challengeSchema = z.object({ challengeId: z.string() });

/** `challengeId` and `code` accept any text, so that a malformed value gets the same 401 as a wrong one. */
export const verifyCodeBodySchema = z.object({
  challengeId: z.string().max(100),
  code: z.string().max(100),
  deviceName: createShortTextSchema(0, 100).nullish(),
});

export const refreshTokenBodySchema = z.object({ refreshToken: z.string().max(2000) });

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });

const authSessionSchema = z.object({
  id: idSchema,
  deviceName: z.string().nullable(),
  lastUsedAt: timestampSchema,
  isCurrent: z.boolean(),
});

export const authSessionsSchema = z.array(authSessionSchema);

export type AuthSession = z.output<typeof authSessionSchema>;
export type Challenge = z.output<typeof challengeSchema>;
export type VerifyCodeBody = z.output<typeof verifyCodeBodySchema>;
export type Tokens = z.output<typeof tokensSchema>;
