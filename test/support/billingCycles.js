import { buildTimes } from './billing.js';
import { createApprovedLog } from './visits.js';

export const OCTOBER = { periodStart: '2026-10-01', periodEnd: '2026-10-31' };
export const NOVEMBER = { periodStart: '2026-11-01', periodEnd: '2026-11-30' };
export const DATE = '2026-10-05';

/** Returns the calls that close a period, in the agency that `getAgency()` returns. */
export function createCycleCalls(getAgency) {
  const approveVisit = (...times) =>
    createApprovedLog(getAgency(), buildTimes(...times));

  const openCycle = (period = OCTOBER) =>
    getAgency().admin.ok.post('/billing-cycles', period);

  const sendAction = (cycle, action, body) =>
    getAgency().admin.ok.post(`/billing-cycles/${cycle.id}/${action}`, body);

  const lockCycle = async period => sendAction(await openCycle(period), 'lock');

  const exportCycle = async period =>
    sendAction(await lockCycle(period), 'export');

  const listVisits = async (cycle, query) =>
    (
      await getAgency().admin.ok.get(
        `/billing-cycles/${cycle.id}/visits`,
        query,
      )
    ).items;

  const downloadFile = (cycle, format, query) =>
    getAgency().admin.ok.get(
      `/billing-files/${cycle.files.find(file => file.format === format).id}`,
      query,
    );

  const voidLog = log =>
    getAgency().admin.ok.post(`/service-logs/${log.id}/void`, {
      reason: 'A duplicate.',
    });

  return {
    approveVisit,
    openCycle,
    sendAction,
    lockCycle,
    exportCycle,
    listVisits,
    downloadFile,
    voidLog,
  };
}
