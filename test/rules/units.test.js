import fc from 'fast-check';
import { countUnits } from '../../rules/units.js';

test.each([
  [7, 0],
  [8, 1],
  [22, 1],
  [23, 2],
  [38, 3],
])('%i minutes are %i units', (minutes, expectedUnits) => {
  expect(countUnits(minutes)).toBe(expectedUnits);
});

test('units never differ from the minutes by more than 7 minutes', () => {
  fc.assert(
    fc.property(fc.nat(100000), minutes => {
      expect(Math.abs(countUnits(minutes) * 15 - minutes)).toBeLessThanOrEqual(
        7,
      );
    }),
  );
});
