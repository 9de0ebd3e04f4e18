// The stand-in for the telemedicine partner. dev/stack/ starts it and sets its variables.
import express from 'express';
import { z } from 'zod';

import { createApiRouter } from './apiRouter.mjs';
import { createControlRouter } from './controlRouter.mjs';
import { PartnerError } from './PartnerError.mjs';
import { createRoomRouter } from './roomRouter.mjs';
import { loadState, saveState } from './state.mjs';

const state = loadState(process.env.STATE_PATH);

function saveStateAndExit() {
  saveState(process.env.STATE_PATH, state);
  process.exit();
}

function saveStateAfterResponse(_request, response, next) {
  response.on('close', () => saveState(process.env.STATE_PATH, state));
  next();
}

function requireApiKey(request, _response, next) {
  if (request.get('Authorization') !== `Bearer ${process.env.API_KEY}`) {
    throw new PartnerError('unauthorized', 'The bearer key is missing or wrong');
  }
  next();
}

function handleError(error, _request, response, next) {
  if (error instanceof z.ZodError) {
    response.status(422).json({ code: 'invalid_request', detail: z.prettifyError(error) });
  } else if (error instanceof PartnerError) {
    response.status(error.status).json({ code: error.code, detail: error.message });
  } else if (error.type !== 'request.aborted') {
    next(error);
  }
}

express()
  .get('/health', (_request, response) => response.json({ status: 'ok' }))
  .use(saveStateAfterResponse)
  .use('/rooms', createRoomRouter(state))
  .use(requireApiKey, express.json())
  .use('/control', createControlRouter(state))
  .use(createApiRouter(state, process.env.PUBLIC_URL))
  .use(handleError)
  .listen(Number(process.env.PORT), process.env.HOST);

// A signal can arrive between a response and its close event.
process.on('SIGINT', saveStateAndExit).on('SIGTERM', saveStateAndExit);
