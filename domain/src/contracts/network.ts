import * as z from 'zod';
import {processors} from './orders';
import {instantSchema} from './values';

/** Every answer carries the server's time in this header, in ISO 8601. */
export const SERVER_TIME_HEADER = 'x-server-time';

const channels = ['email', 'sms'] as const;
export type Channel = (typeof channels)[number];

/** What clients need to know of this deployment. */
export const networkSchema = z.object({
  serverTime: instantSchema,
  /** Minutes ahead of UTC, oldest first. */
  zone: z.array(z.object({since: instantSchema, minutes: z.int()})),
  /** The card processors that have settings. The counter is always open. */
  processors: z.array(z.enum(processors)),
  channels: z.array(z.enum(channels)),
  operator: z.object({
    name: z.string(),
    address: z.string(),
    email: z.string(),
  }),
});
export type Network = z.infer<typeof networkSchema>;
