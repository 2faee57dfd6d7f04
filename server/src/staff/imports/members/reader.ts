import {endsBeforeStart} from '@douz/domain/contracts/catalogue-drafts';
import {fullNameSchema} from '@douz/domain/contracts/typed';
import * as z from 'zod';
import {phoneCell, textCell} from '../cells/cell';
import {dateCell} from '../cells/dates';
import {priceCell} from '../cells/numbers';
import {slotsCell} from '../cells/times';
import type {RowReader} from '../read-rows';

type Cells = Record<string, string | undefined>;

function withWholeName({firstName, ...cells}: Cells): Cells {
  const {fullName} = cells;
  // A list may have the first name both in its own column and in the full name.
  return firstName &&
    fullName &&
    !fullName.includes(`${firstName} `) &&
    !fullName.endsWith(` ${firstName}`)
    ? {...cells, fullName: `${firstName} ${fullName}`}
    : cells;
}

const memberRowSchema = z
  .object({
    fullName: textCell(fullNameSchema),
    birthDate: dateCell,
    phone: phoneCell.optional(),
    facility: textCell(),
    city: textCell().optional(),
    activity: textCell(),
    plan: textCell(),
    slots: slotsCell.default([]),
    startDate: dateCell,
    endDate: dateCell.optional(),
    price: priceCell.optional(),
  })
  .refine(
    ({startDate, endDate = startDate}) => startDate <= endDate,
    endsBeforeStart('endDate'),
  );
export type MemberValues = z.infer<typeof memberRowSchema>;

export const memberReader: RowReader<MemberValues> = {
  table: 'members',
  schema: z.preprocess(withWholeName, memberRowSchema),
  show: (values, format) => [
    ['fullName', values.fullName],
    ['birthDate', format.date(values.birthDate)],
    ['phone', values.phone ? format.phone(values.phone) : ''],
    ['facility', values.facility],
    ['plan', `${values.activity}\n${values.plan}`],
    [
      'slots',

      values.slots
        .map(({weekday, start}) => `${format.weekday(weekday)} ${start}`)
        .join('\n'),
    ],
    ['startDate', format.date(values.startDate)],
  ],
};
