import {catalogueFailures} from '@douz/domain/failures/catalogue';
import {counterFailures} from '@douz/domain/failures/counter';
import {managementFailures} from '@douz/domain/failures/management';
import {expect, test} from 'vitest';
import ar from '../translations/ar.json';
import en from '../translations/en.json';
import fr from '../translations/fr.json';

const codes = Object.keys({
  ...catalogueFailures,
  ...counterFailures,
  ...managementFailures,
});

test.each(Object.entries({fr, ar, en}))(
  'every refusal of a staff route has words in %s',
  (_language, {errors}) => {
    expect(codes.filter(code => !errors[code])).toEqual([]);
  },
);
