import {toIso, type Instant} from '@douz/domain/rules/time';
import {customType, uuid} from 'drizzle-orm/pg-core';

export const primaryId = () => uuid().primaryKey().defaultRandom();

export const instant = customType<{data: Instant; driverData: string}>({
  dataType: () => 'timestamp with time zone',
  toDriver: toIso,
  fromDriver: Date.parse,
});

export const bytes = customType<{data: Buffer}>({dataType: () => 'bytea'});
