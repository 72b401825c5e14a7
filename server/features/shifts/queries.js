import { isCancelled } from '../../../rules/shiftReview.js';
import { findByIds } from '../../store/findByIds.js';

const timeFields = ['effectiveStart', 'effectiveEnd'];

/**
 * Returns `fields` and the effective times of the shifts that match `where` and
 * aren't cancelled. `isCancelled` needs encrypted columns, which a filter can't
 * read, so a second query reads them for the shifts that end at their start.
 */
export async function findUncancelledShifts(repository, { where, fields }) {
  const shifts = await repository.findAll({
    where,
    fields: [...fields, ...timeFields],
  });
  const zeroLengthIds = shifts
    .filter(shift => shift.effectiveStart === shift.effectiveEnd)
    .map(shift => shift.id);
  const zeroLengthById = await findByIds(repository, zeroLengthIds, [
    ...timeFields,
    'flags',
    'corrections',
  ]);
  return shifts.filter(
    ({ id }) => !zeroLengthById[id] || !isCancelled(zeroLengthById[id]),
  );
}
