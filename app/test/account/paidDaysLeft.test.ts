import {paidDaysLeft} from '../../src/utils/helpers/paidDaysLeft';

const march = {startDate: '2027-03-01', endDate: '2027-03-31'};

test.each([
  ['active', '2027-02-20', 31],
  ['active', '2027-03-22', 10],
  ['active', '2027-03-31', 1],
  ['active', '2027-04-05', 0],
  ['pending_payment', '2027-03-01', 0],
  ['cancelled', '2027-03-10', 0],
])('March, %s, on %s has %i paid days left', (status, today, days) => {
  expect(paidDaysLeft({...march, status}, today)).toBe(days);
});
