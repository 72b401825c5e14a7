import { hasPermission } from '../../../rules/permissions.js';
import {
  hasUnconfirmedTimes,
  isCancelled,
} from '../../../rules/shiftReview.js';
import { haveTimesChanged } from '../../../rules/shiftTimes.js';
import { findVisitProblems } from '../../../rules/visitProblems.js';
import { FieldError } from '../../http/errors.js';
import { findAccount } from './accounts.js';
import { loadVisits } from './loadVisits.js';
import { queueTransfer } from './queueTransfers.js';

/**
 * The aggregator keeps a visit while its log is reopened, and no approval follows
 * a cancellation.
 */
const isCancelledAfterTransfer = async ({ orgStore }, shift) =>
  isCancelled(shift) &&
  (await orgStore.serviceLogs.count({
    id: shift.logId,
    evvAccountKey: { ne: null },
  })) > 0;

async function transferChangedShift(context, { shift, previous }) {
  if (
    shift.logStatus !== 'approved' &&
    !(await isCancelledAfterTransfer(context, shift))
  ) {
    return;
  }
  const log = await context.orgStore.serviceLogs.getForUpdate(shift.logId);
  const isReleased =
    log.evvNotice === 'unconfirmed' && !hasUnconfirmedTimes(shift);
  if (isReleased || haveTimesChanged(previous, shift)) {
    await queueTransfer(context, log.id);
  }
}

/** A code is required once the organization has an aggregator to report it to. */
async function requireReasonCode(context, { reasonCode }) {
  const account = await findAccount(context);
  if (account?.reasonCodes.every(({ code }) => code !== reasonCode)) {
    throw new FieldError('reasonCode', 'reason_code_required');
  }
}

/** Tells a reviewer what the aggregator would refuse, while it can be put right. */
async function attachProblems(context, { log }) {
  const { actor, organization } = context;
  const isUndecided =
    log.status !== 'draft' &&
    !log.voidedAt &&
    !['sent', 'accepted'].includes(log.evvStatus);
  const needsEvv = organization.evvEnabled && log.evvRequired;
  log.evvProblems = [];
  if (isUndecided && needsEvv && hasPermission(actor, 'record-review')) {
    const account = await findAccount(context);
    const [visit] = await loadVisits(context, { account }, [log]);
    log.evvProblems = findVisitProblems(visit, account?.kind);
  }
}

export const evvListeners = {
  'shift.changed': transferChangedShift,
  'shift.confirmingTimes': requireReasonCode,
  'serviceLog.presenting': attachProblems,
  'serviceLog.transitioned': async (context, { record, action }) => {
    if (['approve', 'void'].includes(action)) {
      await queueTransfer(context, record.id);
    }
  },
};
