import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import type { Mailer } from './auth/mailer.ts';
import type { AppConfig } from './config.ts';
import type { Database } from './database/database.ts';

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTime(): number;
}

/** What an entry point passes to `buildApp`. */
export interface AppDependencies {
  database: Database;
  mailer: Mailer;
  clock: Clock;
  config: AppConfig;
}

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;
