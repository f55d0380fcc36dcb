import swagger from '@fastify/swagger';
import {
  errorResponseSchema,
  MAX_BATCH_SIZE,
  pullResponseSchema,
  pushRejectionSchema,
  RECORD_SCHEMAS,
  timestampSchema,
  WATERMARK_HEADER,
} from '@tracker/domain';
import type { FastifySchema } from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import * as z from 'zod';

import { SCHEMA_VERSION } from './database/migrate.ts';
import type { App } from './dependencies.ts';

const recordSchemas: z.ZodObject[] = Object.values(RECORD_SCHEMAS);

const recordSchema = z.union(recordSchemas).meta({ id: 'Record' });

const pushedRecordSchema = z
  .union(recordSchemas.map(({ shape }) => z.strictObject({ ...shape, ownerId: z.string().optional() })))
  .meta({ id: 'PushedRecord' });

const noContentSchema = z.undefined().describe('Done');

const ERROR_DESCRIPTIONS = {
  400: 'A parameter or the body is invalid',
  401: 'The code or token is wrong, expired or revoked',
  404: 'The account has no such session',
  409: `${WATERMARK_HEADER} is ahead of the server, which was restored from a backup`,
  410: 'The account does not exist on this server',
  413: 'The body is too large',
  429: 'A rate limit is exceeded; see Retry-After',
  503: 'The database or the SMTP server is unavailable',
};

type ErrorStatus = keyof typeof ERROR_DESCRIPTIONS;

interface Operation {
  summary: string;
  errors: ErrorStatus[];
  needsToken?: true;
  /** What the route does not declare, because it validates or serializes that part itself. */
  schema?: FastifySchema & { response?: Record<number, z.ZodType> };
}

const watermarkHeadersSchema = z.object({ [WATERMARK_HEADER]: timestampSchema.optional() });
const NO_CONTENT = { response: { 204: noContentSchema } };

const OPERATIONS: Record<string, Operation> = {
  '/health': { summary: 'Check the server and its database', errors: [503] },
  '/openapi.json': { summary: 'Get this document', errors: [], schema: { response: { 200: z.looseObject({}) } } },
  '/auth/request-code': { summary: 'Send a sign-in code by e-mail', errors: [400, 429, 503] },
  '/auth/verify-code': { summary: 'Exchange a code for tokens', errors: [400, 401, 429] },
  '/auth/refresh': { summary: 'Exchange a refresh token for new tokens', errors: [400, 401, 410, 429] },
  '/auth/sign-out': { summary: "End a refresh token's session", errors: [400, 429], schema: NO_CONTENT },
  '/auth/sessions': { summary: 'List the signed-in devices', needsToken: true, errors: [] },
  '/auth/sessions/:id': { summary: 'Sign a device out', needsToken: true, errors: [400, 404], schema: NO_CONTENT },
  '/account': { summary: 'Delete the account with all its records', needsToken: true, errors: [], schema: NO_CONTENT },
  '/pull': {
    summary: 'Get the records that changed after a checkpoint',
    needsToken: true,
    errors: [400, 409, 413],
    schema: {
      headers: watermarkHeadersSchema,
      response: { 200: pullResponseSchema.extend({ documents: z.array(recordSchema) }) },
    },
  },
  '/push': {
    summary: 'Merge records into the account',
    needsToken: true,
    errors: [400, 409, 413],
    schema: {
      headers: watermarkHeadersSchema,
      body: z.array(z.object({ newDocumentState: pushedRecordSchema })).max(MAX_BATCH_SIZE),
      response: {
        200: z.array(recordSchema).describe('The stored state of each record that differs from what was sent'),
        422: pushRejectionSchema.describe('These records are invalid, and nothing was stored'),
      },
    },
  },
};

function describeRoute(url: string, routeSchema: FastifySchema = {}): FastifySchema {
  const operation = OPERATIONS[url];
  if (!operation) return routeSchema;

  const { summary, errors, needsToken, schema } = operation;
  const statuses: ErrorStatus[] = needsToken ? [...errors, 401, 410, 429] : errors;
  const errorResponses = statuses.map((status) => [status, errorResponseSchema.describe(ERROR_DESCRIPTIONS[status])]);
  return {
    ...routeSchema,
    ...schema,
    summary,
    security: needsToken ? [{ accessToken: [] }] : [],
    response: { ...(routeSchema.response as object), ...schema?.response, ...Object.fromEntries(errorResponses) },
  };
}

/** Serves `/openapi.json`, which describes the routes that are registered after this call. */
export async function registerOpenApiRoute(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Solo Tracker sync server', version: String(SCHEMA_VERSION) },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
    },
    transform: (route) => jsonSchemaTransform({ ...route, schema: describeRoute(route.url, route.schema) }),
    transformObject: jsonSchemaTransformObject,
  });
  app.get('/openapi.json', () => app.swagger());
}
