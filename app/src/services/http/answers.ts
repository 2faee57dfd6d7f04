import type * as z from 'zod';

export async function parsed<Schema extends z.ZodType>(
  schema: Schema,
  call: Promise<{data: unknown}>,
): Promise<z.output<Schema>> {
  return schema.parse((await call).data);
}
