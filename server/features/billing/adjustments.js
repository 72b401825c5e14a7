import pick from 'lodash/pick.js';
import sumBy from 'lodash/sumBy.js';
import {
  countVisitUnits,
  isCountedByDate,
} from '../../../rules/billing/units.js';
import { createDaySplitter, toSpan } from '../../../rules/daySpans.js';
import { billingAdjustmentQuerySchema } from '../../../rules/schemas/billing.js';
import { reasonBodySchema } from '../../../rules/schemas/common.js';
import { ConflictError } from '../../http/errors.js';
import { createClientNameFilter } from '../clients/queries.js';

/** Returns the fields by which an adjustment refers to `line`. */
export const pickLineKeys = line =>
  pick(line, [
    'cycleId',
    'shiftId',
    'clientId',
    'payerId',
    'authorizationId',
    'serviceDate',
  ]);

/** Returns the units of `days`, or null if they add up with other billed visits. */
async function recountUnits({ orgStore }, lines, days) {
  const [line] = lines;
  const dates = [
    ...lines.map(each => each.serviceDate),
    ...days.map(day => day.date),
  ];
  const sharesDate =
    isCountedByDate(line) &&
    (await orgStore.billingLines.count({
      ...pick(line, 'clientId', 'serviceId'),
      serviceDate: { in: dates },
      shiftId: { ne: line.shiftId },
      reversed: false,
    })) > 0;
  return sharesDate ? null : countVisitUnits(days, line);
}

/** Replaces the open adjustment to the units of `shift`, which was billed as `lines`. */
export async function recordAdjustment(context, shift, lines, cause) {
  const { orgStore, organization } = context;
  const { billingAdjustments } = orgStore;
  const splitByDay = createDaySplitter(organization.timezone);
  const days =
    cause === 'corrected'
      ? splitByDay(toSpan(shift.effectiveStart, shift.effectiveEnd))
      : [];
  const billedUnits = sumBy(lines, 'units');
  const currentUnits = await recountUnits(context, lines, days);
  await orgStore.billingLines.updateWhere(
    { shiftId: shift.id },
    {
      visitDate: shift.serviceDate,
      reversed: days.length === 0 && currentUnits === 0,
    },
  );

  await billingAdjustments.removeWhere({
    shiftId: shift.id,
    cause: { in: ['corrected', 'voided'] },
    resolvedAt: null,
  });
  const resolvedAdjustments = await billingAdjustments.findAll({
    where: { shiftId: shift.id },
    fields: ['unitChange'],
  });
  const countedUnits = billedUnits + sumBy(resolvedAdjustments, 'unitChange');
  await billingAdjustments.insert({
    ...pickLineKeys(lines[0]),
    cause,
    billedMinutes: sumBy(lines, 'minutes'),
    billedUnits,
    billedCents: sumBy(lines, 'amountCents'),
    currentMinutes: sumBy(days, 'minutes'),
    currentUnits,
    unitChange: (currentUnits ?? countedUnits) - countedUnits,
  });
}

const listAdjustments = async ({ store, orgStore, query }) =>
  store.billingAdjustments.list({
    ...query,
    where: {
      resolvedAt: query.resolved ? { ne: null } : null,
      ...(await createClientNameFilter(orgStore, query.q)),
    },
    direction: 'desc',
  });

function resolveAdjustment({ store, actor, record, body, now }) {
  if (record.resolvedAt) {
    throw new ConflictError('wrong_status');
  }
  return store.billingAdjustments.update(record.id, {
    resolvedAt: now,
    resolvedBy: actor.id,
    resolution: body.reason,
  });
}

export const adjustmentRoutes = [
  {
    method: 'GET',
    url: '/billing-adjustments',
    summary: 'List the changes to make to claims that were already billed',
    permission: 'billing-manage',
    query: billingAdjustmentQuerySchema,
    handler: listAdjustments,
  },
  {
    method: 'POST',
    url: '/billing-adjustments/:id/resolve',
    summary: 'Record how an adjustment was settled with the payer',
    permission: 'billing-manage',
    table: 'billingAdjustments',
    body: reasonBodySchema,
    audit: 'billingAdjustment.resolve',
    handler: resolveAdjustment,
  },
];
