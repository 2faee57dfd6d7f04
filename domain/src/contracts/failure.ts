import * as z from 'zod';

const failureDetailsSchema = z.looseObject({
  field: z.string().optional(),
  fields: z
    .array(z.object({field: z.string(), problem: z.string()}))
    .optional(),
  fullSlotIds: z.array(z.string()).optional(),
  /** By slot id. */
  seatsLeft: z.record(z.string(), z.int()).optional(),
  /** The people that the refusal is about. */
  beneficiaryIds: z.array(z.string()).optional(),
  /** The present total, with `price_changed`. */
  total: z.number().optional(),
  attemptsLeft: z.int().optional(),
  retryAfterSeconds: z.int().optional(),
});
export type FailureDetails = z.infer<typeof failureDetailsSchema>;

export const failureSchema = failureDetailsSchema.extend({
  code: z.string(),
  message: z.string(),
});
export type FailureBody = z.infer<typeof failureSchema>;
