import clamp from 'lodash/clamp.js';
import range from 'lodash/range.js';
import times from 'lodash/times.js';
import { goalMeasures } from '../../../rules/goals.js';
import { addDays, addMinutes, getStartOfDay } from '../../../rules/time.js';
import { toObservationTimes } from '../../../server/features/goals/observations.js';
import { supportPlans } from '../supportPlans.js';

const HISTORY_DAYS = 92;
const MISSED_DAY_CHANCE = 0.14;
const TRIES_PER_DAY = 3;

/** A Lehmer generator, so that the demo's charts are the same at every start. */
function createRandom(seed) {
  const MODULUS = 2147483647;
  let state = seed;
  return () => {
    state = (state * 48271) % MODULUS;
    return state / MODULUS;
  };
}

const interpolate = ([start, end], fraction) =>
  start + (end - start) * fraction;

function buildGoalValues({ measure, progress }, fraction, random) {
  const typical = interpolate(progress, fraction);
  if (measure === 'done') {
    return times(TRIES_PER_DAY, () => Number(random() < typical));
  }
  const spread = measure === 'minutes' ? 10 : 2;
  const value = Math.round(typical + (random() - 0.5) * spread);
  return [clamp(value, ...goalMeasures[measure].valueRange)];
}

/** `fraction` runs from 0 at the start of the history to 1 today. */
function buildDayEntries({ goals, behaviors, mood }, fraction, random) {
  const moodLevel = interpolate(mood, fraction) + (random() - 0.5) * 2;
  return [
    { kind: 'mood', value: clamp(Math.round(moodLevel), 1, 5) },
    ...goals.flatMap(goal =>
      buildGoalValues(goal, fraction, random).map(value => ({
        kind: 'goal',
        goalId: goal.id,
        value,
      })),
    ),
    ...behaviors
      .filter(
        ({ dailyChance }) => random() < interpolate(dailyChance, fraction),
      )
      .map(({ id, antecedent, intervention }) => ({
        kind: 'behavior',
        behaviorId: id,
        value: 1 + Math.floor(random() * (3 - fraction)),
        durationMinutes: 2 + Math.floor(random() * 12),
        antecedent,
        intervention,
      })),
  ];
}

/** Entries on a day with a demo visit belong to that visit's shift. */
function buildHistory(
  { users, visits, today, timeZone },
  client,
  plan,
  random,
) {
  return range(HISTORY_DAYS).flatMap(dayIndex => {
    const date = addDays(today, dayIndex - HISTORY_DAYS);
    const shift = visits.find(
      ({ log }) => log.clientId === client.id && log.serviceDate === date,
    )?.log.shift;
    if (!shift && random() < MISSED_DAY_CHANCE) {
      return [];
    }
    const start =
      shift?.effectiveStart ??
      addMinutes(getStartOfDay(date, timeZone), plan.visitHours[0] * 60);
    const minutes = shift?.minutes ?? plan.visitHours.length * 60;
    return buildDayEntries(plan, dayIndex / HISTORY_DAYS, random).map(
      entry => ({
        ...entry,
        ...toObservationTimes(
          addMinutes(start, Math.floor(random() * minutes)),
          timeZone,
        ),
        clientId: client.id,
        staffId: shift?.staffId ?? users[plan.worker].id,
        shiftId: shift?.id,
      }),
    );
  });
}

async function createPlanItems(manager, path, client, items) {
  const createdItems = [];
  for (const item of items) {
    const { id } = await manager.ok.post(path, {
      ...item,
      clientId: client.id,
    });
    createdItems.push({ ...item, id });
  }
  return createdItems;
}

export default async function seedGoals(demo) {
  const { server, users, clients, clock, today, timeZone } = demo;
  const { manager } = users;
  const random = createRandom(20270108);
  clock.setTime(getStartOfDay(addDays(today, -HISTORY_DAYS), timeZone));
  for (const [clientKey, plan] of Object.entries(supportPlans)) {
    const client = clients[clientKey];
    const goals = await createPlanItems(manager, '/goals', client, plan.goals);
    const behaviors = await createPlanItems(
      manager,
      '/behaviors',
      client,
      plan.behaviors,
    );
    const history = buildHistory(
      demo,
      client,
      { ...plan, goals, behaviors },
      random,
    );
    await server.runtime.transact(manager.orgId, ({ store }) =>
      store.observations.insertMany(history),
    );
  }
}
