import {planDurations, priceBandSchema} from '@douz/domain/contracts/catalogue';
import {readAmount, readDecimal} from '@douz/domain/text/decimal';
import * as z from 'zod';
import {cell} from './cell';

function numberCell(units: RegExp) {
  return cell((text, refuse) => {
    const figures = text.replace(units, '').trim();
    const isNumber = readDecimal(figures) !== undefined;
    return (
      readAmount(figures) ??
      refuse(isNumber ? 'ambiguous_number' : 'invalid_number')
    );
  });
}

export const countCell = numberCell(/places?|seats?/);

export const ageCell = numberCell(/ans?|years?|سنوات|سنة/).pipe(
  priceBandSchema.shape.minAge,
);

export const priceCell = numberCell(/mad|dirhams?|dhs?\.?|درهم|د\.م\.?/).pipe(
  priceBandSchema.shape.price,
);

export const durationCell = numberCell(/mois|months?|أشهر|شهرا?/).pipe(
  z.literal(planDurations, 'invalid_duration'),
);

export const degreesCell = cell(
  (text, refuse) =>
    readDecimal(text.replace(/°$/, '')) ?? refuse('invalid_number'),
);
