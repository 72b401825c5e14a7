import groupBy from 'lodash/groupBy.js';
import pick from 'lodash/pick.js';
import { toLocalDate } from '../../../rules/time.js';
import {
  summarizeBehavior,
  summarizeGoal,
  summarizeIncidents,
  summarizeMood,
} from '../../../rules/trends.js';
import {
  createDayRangeFilter,
  createRangeFilter,
} from '../../store/filters.js';
import { findUncancelledShifts } from '../shifts/queries.js';

async function readDailyTotals({ store }, clientId, range) {
  const sumObservations = (kind, groupFields) =>
    store.observations.aggregate({
      where: {
        clientId,
        kind,
        voided: false,
        ...createRangeFilter('date', range),
      },
      groupBy: ['date', ...groupFields],
      sum: ['value', 'durationMinutes'],
    });
  return {
    goals: await sumObservations('goal', ['goalId']),
    behaviors: await sumObservations('behavior', ['behaviorId', 'hour']),
    mood: await sumObservations('mood', []),
  };
}

/** Returns the dates on which someone visited the client or recorded anything. */
async function findObservedDates(context, clientId, range, totals) {
  const { orgStore, organization } = context;
  const shifts = await findUncancelledShifts(orgStore.shifts, {
    where: {
      clientId,
      // The index is on `effectiveStart`.
      ...createDayRangeFilter('effectiveStart', range, organization.timezone),
      ...createRangeFilter('serviceDate', range),
    },
    fields: ['serviceDate'],
  });
  return [
    ...new Set([
      ...shifts.map(shift => shift.serviceDate),
      ...Object.values(totals).flatMap(each => each.map(total => total.date)),
    ]),
  ];
}

/** Returns the items of `repository` that are active or have `totalsById`. */
async function findPlanItems(repository, clientId, totalsById) {
  const items = await repository.findAll({
    where: { clientId },
    sort: 'createdAt',
  });
  return items.filter(item => item.active || item.id in totalsById);
}

/**
 * Computes a client's goal, behavior, mood and incident figures for the dates
 * `from` through `to`, from the records that the caller may read. Drafts and
 * voided records count toward nothing. `rules/trends.js` gives the shapes.
 */
export async function computeClientFigures(context, clientId, { from, to }) {
  const { store, organization } = context;
  const range = { from, to };
  await store.clients.get(clientId, { fields: [] });
  const totals = await readDailyTotals(context, clientId, range);
  const goalTotals = groupBy(totals.goals, 'goalId');
  const behaviorTotals = groupBy(totals.behaviors, 'behaviorId');
  const goals = await findPlanItems(store.goals, clientId, goalTotals);
  const behaviors = await findPlanItems(
    store.behaviors,
    clientId,
    behaviorTotals,
  );
  const incidents = await store.incidents.findAll({
    where: {
      clientId,
      submittedAt: { ne: null },
      voidedAt: null,
      ...createRangeFilter('serviceDate', range),
    },
    fields: ['serviceDate', 'severity'],
  });
  const period = {
    ...range,
    weekStartDay: organization.weekStartDay,
    observedDates: await findObservedDates(context, clientId, range, totals),
  };

  // Visits before a behavior was tracked say nothing about it.
  const getTrackedPeriod = ({ createdAt }) => {
    const startDate = toLocalDate(createdAt, organization.timezone);
    const observedDates = period.observedDates.filter(
      date => date >= startDate,
    );
    return { ...period, observedDates };
  };

  return {
    ...range,
    goals: goals.map(goal => ({
      ...pick(goal, 'id', 'outcome', 'measure', 'target', 'active'),
      ...summarizeGoal(goal, goalTotals[goal.id] ?? []),
    })),
    behaviors: behaviors.map(behavior => ({
      ...pick(behavior, 'id', 'name', 'active'),
      ...summarizeBehavior(
        behaviorTotals[behavior.id] ?? [],
        getTrackedPeriod(behavior),
      ),
    })),
    mood: summarizeMood(totals.mood),
    incidents: summarizeIncidents(incidents, period),
  };
}
