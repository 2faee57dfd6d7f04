import {parseInput} from '@douz/domain/failures/fields';
import {Refusal} from '@douz/domain/failures/refusal';
import {SECOND, toIso} from '@douz/domain/rules/time';
import express, {type ErrorRequestHandler, type Express} from 'express';
import * as z from 'zod';
import {awaitDelivery} from '../inbox/delivery';
import {holders} from '../sample/logins';
import {gates, staff} from '../sample/staff';
import type {Stack} from './stack';

const A_CENTURY_IN_SECONDS = 3.2e9;

const clockMoveSchema = z.union(
  [
    z.object({now: z.iso.datetime({offset: true})}),
    z.object({
      advanceSeconds: z
        .number()
        .min(-A_CENTURY_IN_SECONDS)
        .max(A_CENTURY_IN_SECONDS),
    }),
  ],
  'must hold `now` in ISO 8601, or `advanceSeconds`',
);

const answerRefusal: ErrorRequestHandler = (error, _request, response, next) =>
  error instanceof Refusal
    ? response.status(error.status).json(error.body)
    : next(error);

export function devControls({clock, inbox, server, env}: Stack): Express {
  return express()
    .use(express.json())
    .post('/clock', (request, response) => {
      const move = parseInput(clockMoveSchema, request.body);
      clock.set(
        'now' in move
          ? Date.parse(move.now)
          : clock.now() + Math.round(move.advanceSeconds * SECOND),
      );
      response.json({now: toIso(clock.now())});
    })
    .get('/inbox', (_request, response, next) => {
      awaitDelivery(server).then(
        () =>
          response.json(
            inbox.messages().map(({channel, to, subject, text}) => ({
              channel,
              to,
              subject,
              text,
            })),
          ),
        next,
      );
    })
    .get('/seed', (_request, response) => {
      response.json({holders, staff, gates, cmiStoreKey: env.CMI_STORE_KEY});
    })
    .use(answerRefusal);
}
