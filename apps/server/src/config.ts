import * as z from 'zod';

const requiredSchema = z.string({ error: 'is required' });
const keySchema = requiredSchema.min(32, { error: 'must have at least 32 characters' });

function splitList(text: string): string[] {
  return text.match(/[^,\s]+/g) ?? [];
}

const environmentSchema = z.object({
  DATABASE_URL: requiredSchema.regex(/^postgres(ql)?:\/\//, { error: 'must be a postgres:// URL' }),
  SMTP_URL: requiredSchema.regex(/^smtps?:\/\//, { error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: requiredSchema,
  TOKEN_SIGNING_KEY: keySchema,
  EMAIL_HASH_KEY: keySchema,
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUST_PROXY: z.union([z.stringbool(), z.string()]).default(false),
  CORS_ORIGINS: z.string().transform(splitList).default([]),
  ALLOWED_EMAILS: z.string().toLowerCase().transform(splitList).default([]),
});

export interface AppConfig {
  tokenSigningKey: string;
  emailHashKey: string;
  /** Fastify's `trustProxy`: a boolean, or the comma-separated addresses of the proxies. */
  trustProxy: boolean | string;
  corsOrigins: string[];
  /** Lower-case addresses. An empty list admits every address. */
  allowedEmails: string[];
}

export interface ServerConfig extends AppConfig {
  databaseUrl: string;
  host: string;
  port: number;
}

interface ProductionConfig extends ServerConfig {
  smtpUrl: string;
  mailFrom: string;
}

/** Throws one error that names every missing or invalid variable. An empty variable counts as missing. */
export function parseConfig(environment: NodeJS.ProcessEnv): ProductionConfig {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const { data, error } = environmentSchema.safeParse(variables);
  if (error) {
    const problems = error.issues.map((issue) => `  ${issue.path.join('.')} ${issue.message}`);
    throw new Error(`Invalid configuration:\n${problems.join('\n')}`);
  }
  return {
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    tokenSigningKey: data.TOKEN_SIGNING_KEY,
    emailHashKey: data.EMAIL_HASH_KEY,
    host: data.HOST,
    port: data.PORT,
    trustProxy: data.TRUST_PROXY,
    corsOrigins: data.CORS_ORIGINS,
    allowedEmails: data.ALLOWED_EMAILS,
  };
}
