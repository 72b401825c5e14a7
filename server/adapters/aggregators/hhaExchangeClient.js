import keyBy from 'lodash/keyBy.js';
import {
  buildCaregiver,
  buildVisit,
  getClockEvents,
  getEvvmsId,
  toVisitId,
} from './hhaExchangeRecords.js';
import { createSession } from './hhaExchangeSession.js';
import { AggregatorError } from './http.js';

const UNKNOWN_VISIT_CODE = '101031';

/** The keys of an error aren't published, so an unknown shape is kept as JSON. */
const describeErrors = reply =>
  [reply.errors ?? reply]
    .flat()
    .map(error =>
      error?.message
        ? [error.code, error.message].filter(Boolean).join(': ')
        : JSON.stringify(error),
    )
    .join('\n');

const isNewVisit = visit => !visit.isVoid && !visit.remoteState;

function toVisitOutcome(visit, detail, receipt) {
  const { id } = visit;
  if (detail?.status === 'Success') {
    const remoteState = {
      evvmsId: String(detail.evvmsId ?? getEvvmsId(visit)),
      clockEvents: getClockEvents(visit),
    };
    return {
      id,
      result: 'accepted',
      message: detail.status,
      remoteState: visit.isVoid ? null : remoteState,
    };
  }
  if (detail?.status !== 'Failed') {
    return { id, result: 'pending', receipt };
  }
  const message = describeErrors(detail);
  const isAlreadyDeleted = visit.isVoid && message.includes(UNKNOWN_VISIT_CODE);
  return isAlreadyDeleted
    ? { id, result: 'accepted', message, remoteState: null }
    : { id, result: 'rejected', message };
}

export function createHhaExchangeClient(account, requestJson) {
  const { renewToken, callApi } = createSession(account, requestJson);

  async function sendCaregiver(staff) {
    const { isRefusal, body } = await callApi(
      'POST',
      '/caregivers',
      buildCaregiver(account, staff),
    );
    return isRefusal
      ? { id: staff.id, result: 'rejected', message: describeErrors(body) }
      : { id: staff.id, result: 'accepted' };
  }

  async function submitVisits(visits, ...request) {
    const { isRefusal, body } = await callApi(...request);
    if (!isRefusal && !body.transactionId) {
      throw new AggregatorError('bad_reply', 'The reply has no transactionId.');
    }
    const detail = isRefusal ? { ...body, status: 'Failed' } : null;
    return visits.map(visit =>
      toVisitOutcome(visit, detail, String(body.transactionId)),
    );
  }

  /** New visits share a call. A correction or a void takes one of its own. */
  function sendVisits(visits) {
    const [first] = visits;
    if (isNewVisit(first)) {
      const newVisits = visits.filter(isNewVisit);
      return submitVisits(newVisits, 'POST', '/visits', {
        visits: newVisits.map(visit => buildVisit(account, visit)),
      });
    }
    const path = `/visits/${encodeURIComponent(getEvvmsId(first))}`;
    return first.isVoid
      ? submitVisits([first], 'DELETE', path)
      : submitVisits([first], 'PUT', path, buildVisit(account, first));
  }

  return {
    personTypes: ['staff'],
    testConnection: renewToken,

    sendRecords: async (type, records) =>
      type === 'staff'
        ? [await sendCaregiver(records[0])]
        : sendVisits(records),

    async readResults(type, visits, receipt) {
      const path = `/visits/transactions/${encodeURIComponent(receipt)}`;
      const { body } = await callApi('GET', path);
      const detailsById = keyBy(body.evvDetails, 'externalVisitId');
      // A void is alone in its transaction, and sends no `externalVisitId`.
      const findDetail = visit =>
        visit.isVoid ? body.evvDetails?.[0] : detailsById[toVisitId(visit)];
      return visits.map(visit =>
        toVisitOutcome(visit, findDetail(visit), receipt),
      );
    },
  };
}
