// A series is one assignment whole: `{ id, createdAt, periods, exceptions }`. Its
// periods are in date order and never overlap, so a date names one occurrence.
import difference from 'lodash/difference.js';
import groupBy from 'lodash/groupBy.js';
import pick from 'lodash/pick.js';
import { createRangeFilter } from '../../store/filters.js';
import { exceptionColumns, periodColumns } from './tables.js';

/** With `from`, it leaves out what applies only to earlier dates. */
export async function loadManySeries({ orgStore }, assignments, from) {
  const assignmentId = { in: assignments.map(({ id }) => id) };
  const earlierPeriods = await orgStore.assignmentPeriods.findAll({
    where: { assignmentId, ...createRangeFilter('lastDate', { from }) },
    sort: 'lastDate',
  });
  const exceptions = await orgStore.assignmentExceptions.findAll({
    where: { assignmentId, ...createRangeFilter('ruleDate', { from }) },
  });
  const periodsById = groupBy(earlierPeriods, 'assignmentId');
  const exceptionsById = groupBy(exceptions, 'assignmentId');
  return assignments.map(assignment => ({
    id: assignment.id,
    createdAt: assignment.createdAt,
    periods: [
      ...(periodsById[assignment.id] ?? []),
      { ...assignment, assignmentId: assignment.id },
    ],
    exceptions: exceptionsById[assignment.id] ?? [],
  }));
}

export async function loadSeries(context, assignment, from) {
  const [series] = await loadManySeries(context, [assignment], from);
  return series;
}

const toRow = (plan, columns) => ({
  ...pick(plan, Object.keys(columns)),
  clientCount: plan.clientIds.length,
});

const toLatestRow = series => toRow(series.periods.at(-1), periodColumns);

export const insertSeries = ({ orgStore }, series) =>
  orgStore.assignments.insert({ id: series.id, ...toLatestRow(series) });

/** Writes the earlier periods and the exceptions that `changes` add or remove. */
async function replaceChildRows({ orgStore }, changes) {
  async function replaceRows(repository, columns, getPlans) {
    const removedIds = changes.flatMap(({ stored, series }) =>
      difference(getPlans(stored), getPlans(series)).map(plan => plan.id),
    );
    await repository.removeWhere({ id: { in: removedIds } });
    await repository.insertMany(
      changes.flatMap(({ stored, series }) =>
        difference(getPlans(series), getPlans(stored)).map(plan => ({
          ...toRow(plan, columns),
          assignmentId: series.id,
          createdAt: series.createdAt,
        })),
      ),
    );
  }

  await replaceRows(orgStore.assignmentPeriods, periodColumns, series =>
    series.periods.slice(0, -1),
  );
  await replaceRows(
    orgStore.assignmentExceptions,
    exceptionColumns,
    series => series.exceptions,
  );
}

/** Writes what differs between `stored` and `series`, and returns the assignment. */
export async function updateSeries(context, stored, series) {
  await replaceChildRows(context, [{ stored, series }]);
  return context.orgStore.assignments.update(series.id, toLatestRow(series));
}

/** Writes each `{ stored, series }` of `changes`, in a fixed number of statements. */
export async function updateManySeries(context, changes) {
  await replaceChildRows(context, changes);
  await context.orgStore.assignments.updateMany(
    changes.map(({ series }) => ({ id: series.id, ...toLatestRow(series) })),
    Object.keys(periodColumns),
  );
}
