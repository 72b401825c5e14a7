import fc from 'fast-check';
import { isOverlap } from '../../rules/shiftOverlap.js';
import { addMinutes } from '../../rules/time.js';

const getInstant = minute => addMinutes('2027-01-08T14:00:00Z', minute);

const buildShift = ({ start = 0, minutes = 60, ...values }) => ({
  staffId: 'maya',
  clientId: 'ana',
  effectiveStart: getInstant(start),
  effectiveEnd: getInstant(start + minutes),
  ...values,
});

const buildPlan = (assignmentId, start = 0) => ({
  assignmentId,
  plannedStart: getInstant(start),
  plannedEnd: getInstant(start + 60),
});

test.each([
  ['one worker with two clients', {}, { clientId: 'marcus' }, true],
  [
    'one worker in a group',
    { groupId: 'g' },
    { clientId: 'marcus', groupId: 'g' },
    false,
  ],
  ['back-to-back shifts', {}, { start: 60 }, false],
  ['a handover of 15 minutes', {}, { staffId: 'luis', start: 45 }, false],
  ['a handover of 16 minutes', {}, { staffId: 'luis', start: 44 }, true],
  [
    'planned two-to-one support',
    buildPlan('a'),
    { staffId: 'luis', ...buildPlan('b') },
    false,
  ],
  [
    'visits planned back to back, and worked at once',
    buildPlan('a'),
    { staffId: 'luis', ...buildPlan('b', 60) },
    true,
  ],
  [
    'one group member clocked in twice',
    { groupId: 'g' },
    { staffId: 'luis', groupId: 'g' },
    true,
  ],
])('%s', (name, first, second, expected) => {
  expect(isOverlap(buildShift(first), buildShift(second))).toBe(expected);
});

test('the order of the two shifts makes no difference', () => {
  const anyId = fc.constantFrom('a', 'b');
  const anyShift = fc
    .record({
      start: fc.nat(200),
      minutes: fc.nat(200),
      staffId: anyId,
      clientId: anyId,
      groupId: fc.option(anyId),
      assignmentId: fc.option(anyId),
    })
    .map(buildShift);
  fc.assert(
    fc.property(anyShift, anyShift, (first, second) => {
      expect(isOverlap(first, second)).toBe(isOverlap(second, first));
    }),
  );
});
