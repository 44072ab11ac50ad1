import { getSelectedPlan } from './selection.helper';

const PRICES = { weekly: '$4.99', yearly: '$59.99', lifetime: '$149.99' };

test.each([
  ['none', null, 'yearly'],
  ['none', 'weekly', 'weekly'],
  ['weekly', null, undefined],
  ['yearly', 'yearly', undefined],
  ['yearly', 'lifetime', 'lifetime'],
  ['lifetime', 'weekly', undefined],
])('with %s owned and %s tapped, the selection is %s', (owned, tapped, expected) => {
  expect(getSelectedPlan(owned, tapped, PRICES)).toBe(expected);
});
