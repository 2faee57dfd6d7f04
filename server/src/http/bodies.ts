import {parse as parseForm} from 'node:querystring';
import {invalidInput} from '@douz/domain/failures/fields';
import {Refusal} from '@douz/domain/failures/refusal';
import {RouteConfig} from '@nestjs/platform-fastify';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import secureJson from 'secure-json-parse';

declare module 'fastify' {
  interface FastifyContextConfig {
    largestBody?: number;
  }
}

export const LARGEST_BODY = 64 * 1024;
const DEEPEST_NESTING = 16;

/** Lets one signed-in route take a larger body. */
export const BodyLimit = (bytes: number) => RouteConfig({largestBody: bytes});

const invalidBody = (message: string) => invalidInput([{path: [], message}]);

function nestsDeeperThan(levels: number, value: unknown): boolean {
  return (
    typeof value === 'object' &&
    value !== null &&
    (levels === 0 ||
      Object.values(value).some(part => nestsDeeperThan(levels - 1, part)))
  );
}

function parseJson(text: string): unknown {
  if (text === '') {
    return undefined;
  }
  let value: unknown;
  try {
    value = secureJson.parse(text);
  } catch {
    throw invalidBody('is not valid JSON');
  }
  if (nestsDeeperThan(DEEPEST_NESTING, value)) {
    throw invalidBody(`is nested more than ${DEEPEST_NESTING} levels deep`);
  }
  return value;
}

export function parseBodies(fastify: FastifyInstance): void {
  const accept = (type: string | RegExp, parse: (text: string) => unknown) =>
    fastify.addContentTypeParser(
      type,
      {parseAs: 'buffer'},
      async (_request: FastifyRequest, body: Buffer) => parse(body.toString()),
    );
  fastify.removeAllContentTypeParsers();
  accept('application/json', parseJson);
  // CMI posts forms, turnstile readers text, and the console spreadsheets.
  accept('application/x-www-form-urlencoded', parseForm);
  accept(/^text\//, text => text);
  fastify.addContentTypeParser(
    'application/octet-stream',
    {parseAs: 'buffer'},
    (_request, body, done) => done(null, body),
  );
}

/** Guards run after a body is read, so a large one has its caller checked first. */
export function applyBodyLimits(
  fastify: FastifyInstance,
  isSignedIn: (request: FastifyRequest) => Promise<boolean>,
): void {
  fastify.addHook('onRoute', route => {
    if (route.config?.largestBody) {
      route.bodyLimit = route.config.largestBody;
      route.onRequest = async request => {
        if (!(await isSignedIn(request))) {
          throw new Refusal('unauthenticated');
        }
      };
    }
  });
}
