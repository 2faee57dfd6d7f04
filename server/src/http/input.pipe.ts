import {idSchema} from '@douz/domain/contracts/values';
import {parseInput} from '@douz/domain/failures/fields';
import {Param, type ArgumentMetadata, type PipeTransform} from '@nestjs/common';
import * as z from 'zod';

/** Parses a lone value, such as a header, so that a refusal names it. */
export function parseField(name: string, schema: z.ZodType, value: unknown) {
  return parseInput(schema, value, [name]);
}

/** Parses every `@Body`, `@Query` and `@Param` that declares a schema. */
export class InputPipe implements PipeTransform {
  transform(value: unknown, {schema, data}: ArgumentMetadata): unknown {
    if (!(schema instanceof z.ZodType)) {
      return value;
    }
    return data
      ? parseField(data, schema, value)
      : parseInput(schema, value ?? {});
  }
}

export const IdParam = (name = 'id') => Param(name, {schema: idSchema});
