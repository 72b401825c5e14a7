import { randomUUID } from 'node:crypto';
import { getFormatter } from '../../rules/formatter';
import { describeValue } from '../../src/utils/describeValue';

const format = getFormatter('en', 'America/New_York');

test('a conflicting version shows its text and dates, and no ids', () => {
  const current = {
    siteId: randomUUID(),
    allergies: 'peanuts; cow-milk',
    dob: '1990-04-12',
  };
  expect(describeValue(current, format)).toBe(
    `peanuts; cow-milk, ${format.toDate(current.dob)}`,
  );
});
