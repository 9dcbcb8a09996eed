import { OpenAPIHono } from '@hono/zod-openapi';
import { bodyLimit } from 'hono/body-limit';
import { cors } from 'hono/cors';
import { HTTPException } from 'hono/http-exception';

import { ApiError } from './errors.js';
import { MAX_REQUEST_BYTES } from './limits.js';
import { listMessages, saveMessage } from './messages.js';
import { createRateLimit } from './rateLimit.js';
import { createRequestLog } from './requestLog.js';
import { healthRoute, listMessagesRoute, OPENAPI_CONFIG, postMessageRoute } from './routes.js';

function handleValidationResult({ success, error }) {
  if (!success) {
    const [{ path, message }] = error.issues;
    throw new ApiError('invalid_request', {
      message: `${path.join('.') || 'request'}: ${message}`,
    });
  }
}

function convertToApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  // Hono's validators throw HTTPException for malformed JSON and for another content type.
  return error instanceof HTTPException
    ? new ApiError('invalid_request', { message: error.message })
    : new ApiError('internal_error');
}

function sendError(context, { code, message, status }) {
  return context.json({ error: { code, message } }, status);
}

function disableCaching(context, next) {
  context.header('Cache-Control', 'no-store');
  return next();
}

export function createApp({ config, database, logger }) {
  const app = new OpenAPIHono({ defaultHook: handleValidationResult });

  app.use(createRequestLog(logger), disableCaching);
  if (config.CORS_ORIGINS.length > 0) {
    app.use(cors({ origin: config.CORS_ORIGINS }));
  }
  app.use(createRateLimit(config));
  app.post(
    '*',
    bodyLimit({
      maxSize: MAX_REQUEST_BYTES,
      onError: (context) => sendError(context, new ApiError('request_too_large')),
    }),
  );

  app.openapi(listMessagesRoute, async (context) => {
    const { code } = context.req.valid('param');
    const { since } = context.req.valid('query');
    return context.json(await listMessages(database, code, since));
  });

  app.openapi(postMessageRoute, async (context) => {
    const { code } = context.req.valid('param');
    const { storedMessage, isNew } = await saveMessage(database, code, context.req.valid('json'));
    return context.json(storedMessage, isNew ? 201 : 200);
  });

  app.openapi(healthRoute, async (context) => {
    await database.runQuery('SELECT 1');
    return context.json({ status: 'ok' });
  });

  app.doc31('/openapi.json', OPENAPI_CONFIG);
  app.notFound((context) => sendError(context, new ApiError('not_found')));
  app.onError((error, context) => sendError(context, convertToApiError(error)));
  return app;
}
