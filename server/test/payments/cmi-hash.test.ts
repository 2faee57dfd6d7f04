import {expect, test} from 'vitest';
import {signRequest, verifiedFields} from '../../src/payments/cmi/hash';
import {common, vectors} from './cmi-vectors.json';

const going = direction =>
  vectors.filter(vector => vector.direction === direction);

test.each(going('request'))(
  'signs the request $id',
  ({fields, storeKey, hash}) => {
    const signed = signRequest({...common, ...fields}, storeKey);
    expect(signed.hash).toBe(hash);
    expect(signed.BillToName).toBe(signed.BillToName.trim());
  },
);

test.each(going('callback'))(
  'verifies the callback $id, and no other',
  ({fields, storeKey, hash}) => {
    const form = {...common, ...fields, HASH: hash};
    expect(verifiedFields(form, storeKey)).toMatchObject({
      transid: '27007AAAA00001',
      hashalgorithm: 'ver3',
    });
    expect(verifiedFields(form, 'another key')).toBeUndefined();
    expect(verifiedFields({...form, amount: '1.00'}, storeKey)).toBeUndefined();
    expect(verifiedFields({AMOUNT: '1.00', ...form}, storeKey)).toBeUndefined();
    expect(
      verifiedFields({...form, amount: [form.amount, form.amount]}, storeKey),
    ).toBeUndefined();
  },
);
