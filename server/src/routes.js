import { createRoute, z } from '@hono/zod-openapi';

import { API_ERRORS } from './errors.js';
import { PAGE_SIZE } from './limits.js';
import {
  errorSchema,
  messageSchema,
  newMessageSchema,
  roomCodeSchema,
  timestampSchema,
} from './schemas.js';

export const OPENAPI_CONFIG = {
  openapi: '3.1.0',
  info: { title: 'Watchroom shift chat', version: '1.0.0' },
};

const MESSAGES_PATH = '/rooms/{code}/messages';
const COMMON_ERROR_CODES = ['rate_limited', 'internal_error', 'database_unavailable'];
const RETRY_AFTER_HEADER = {
  'Retry-After': { description: 'Seconds until the limit resets', schema: { type: 'integer' } },
};

const roomParamsSchema = z.object({ code: roomCodeSchema });

function describeJson(description, schema) {
  return { description, content: { 'application/json': { schema } } };
}

function describeErrors(errorCodes = []) {
  return Object.fromEntries(
    [...errorCodes, ...COMMON_ERROR_CODES].map((code) => {
      const { status, message } = API_ERRORS[code];
      return [
        status,
        {
          ...describeJson(message, errorSchema),
          ...(code === 'rate_limited' && { headers: RETRY_AFTER_HEADER }),
        },
      ];
    }),
  );
}

export const listMessagesRoute = createRoute({
  operationId: 'listMessages',
  method: 'get',
  path: MESSAGES_PATH,
  request: {
    params: roomParamsSchema,
    query: z.object({
      since: timestampSchema.optional().describe('Exclusive lower bound of receivedAt.'),
    }),
  },
  responses: {
    200: describeJson(
      `The ${PAGE_SIZE} earliest-received matches, ordered by sentAt`,
      z.array(messageSchema),
    ),
    ...describeErrors(['invalid_request']),
  },
});

export const postMessageRoute = createRoute({
  operationId: 'postMessage',
  method: 'post',
  path: MESSAGES_PATH,
  request: {
    params: roomParamsSchema,
    body: { ...describeJson('The message to store', newMessageSchema), required: true },
  },
  responses: {
    200: describeJson('The message that was stored earlier under this id', messageSchema),
    201: describeJson('The stored message', messageSchema),
    ...describeErrors(['invalid_request', 'id_conflict', 'request_too_large']),
  },
});

export const healthRoute = createRoute({
  operationId: 'getHealth',
  method: 'get',
  path: '/health',
  responses: {
    200: describeJson('The database is reachable', z.object({ status: z.literal('ok') })),
    ...describeErrors(),
  },
});
