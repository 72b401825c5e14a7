// A series is one assignment whole: `{ id, createdAt, periods, exceptions }`. Its
// periods are in date order and never overlap, so a date names one occurrence.
import difference from 'lodash/difference.js';
import pick from 'lodash/pick.js';
import { createRangeFilter } from '../../store/filters.js';
import { exceptionColumns, periodColumns } from './tables.js';

/** With `from`, it leaves out what applies only to earlier dates. */
export async function loadSeries({ orgStore }, assignment, from) {
  const assignmentId = assignment.id;
  const earlierPeriods = await orgStore.assignmentPeriods.findAll({
    where: { assignmentId, ...createRangeFilter('lastDate', { from }) },
    sort: 'lastDate',
  });
  return {
    id: assignmentId,
    createdAt: assignment.createdAt,
    periods: [...earlierPeriods, { ...assignment, assignmentId }],
    exceptions: await orgStore.assignmentExceptions.findAll({
      where: { assignmentId, ...createRangeFilter('ruleDate', { from }) },
    }),
  };
}

const toRow = (plan, columns) => ({
  ...pick(plan, Object.keys(columns)),
  clientCount: plan.clientIds.length,
});

export const insertSeries = ({ orgStore }, { id, periods: [period] }) =>
  orgStore.assignments.insert({ id, ...toRow(period, periodColumns) });

/** Writes what differs between `stored` and `series`, and returns the assignment. */
export async function updateSeries({ orgStore }, stored, series) {
  async function replaceRows(repository, columns, storedPlans, plans) {
    const removedIds = difference(storedPlans, plans).map(plan => plan.id);
    await repository.removeWhere({ id: { in: removedIds } });
    await repository.insertMany(
      difference(plans, storedPlans).map(plan => ({
        ...toRow(plan, columns),
        assignmentId: series.id,
        createdAt: series.createdAt,
      })),
    );
  }

  await replaceRows(
    orgStore.assignmentPeriods,
    periodColumns,
    stored.periods.slice(0, -1),
    series.periods.slice(0, -1),
  );
  await replaceRows(
    orgStore.assignmentExceptions,
    exceptionColumns,
    stored.exceptions,
    series.exceptions,
  );
  const latestRow = toRow(series.periods.at(-1), periodColumns);
  return orgStore.assignments.update(series.id, latestRow);
}
