import path from 'node:path';

import express from 'express';

import { endCall, getVisit, serializeCall } from './visits.mjs';
import { FONT_PATHS } from '../documents/fonts.mjs';

const ROOM_DIRECTORY = path.join(import.meta.dirname, 'room');

/** The room page and the visit's video, for which the token in the URL is the only credential. */
export function createRoomRouter(state) {
  const router = express.Router();

  router.use('/assets', express.static(ROOM_DIRECTORY, { index: false }));
  for (const [name, fontPath] of Object.entries(FONT_PATHS)) {
    router.get(`/assets/${name}.ttf`, (_request, response) => response.sendFile(fontPath));
  }

  router.param('token', (_request, response, next, token) => {
    response.locals.visit = getVisit(state, 'roomToken', token);
    next();
  });

  router.get('/:token', (_request, response) => {
    response.sendFile('index.html', { root: ROOM_DIRECTORY });
  });

  router.get('/:token/call', (_request, response) => {
    response.json(serializeCall(response.locals.visit));
  });

  router.delete('/:token/call', (_request, response) => {
    endCall(state, response.locals.visit);
    response.json(serializeCall(response.locals.visit));
  });

  router.get('/:token/exercise.mp4', (_request, response) => {
    response.sendFile('exercise.mp4', { root: ROOM_DIRECTORY });
  });

  return router;
}
