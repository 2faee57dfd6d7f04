import {applyDecorators, HttpCode} from '@nestjs/common';
import {ApiOperation, ApiProduces, ApiResponse} from '@nestjs/swagger';
import type * as z from 'zod';

/** Sets a route's status and describes it in OpenAPI: 200 with the schema, or 204. */
export function Answers(summary: string, standardSchema?: z.ZodType) {
  const status = standardSchema ? 200 : 204;
  return applyDecorators(
    HttpCode(status),
    ApiOperation({summary}),
    ApiResponse({status, standardSchema}),
  );
}

/** The same for an answer that is not JSON. */
export function AnswersWith(summary: string, ...contentTypes: string[]) {
  return applyDecorators(
    HttpCode(200),
    ApiOperation({summary}),
    ApiProduces(...contentTypes),
    ApiResponse({status: 200, schema: {type: 'string'}}),
  );
}
