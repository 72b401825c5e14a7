import { hasStatedEnd } from '../../../rules/shiftFlags.js';
import { isAdjusted } from '../../../rules/shiftTimes.js';
import { getDisplayStatus } from '../../../rules/statusTransitions.js';
import { createPdfResponse } from '../../pdf/createPdf.js';
import { serviceLogType } from './recordType.js';

function describeClockEvent({ translate, format }, shift, event) {
  const [at, lat, lng, distanceM] = ['At', 'Lat', 'Lng', 'DistanceM'].map(
    suffix => shift[`${event}${suffix}`],
  );
  return [
    at && format.toDateTime(at),
    lat !== null && `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
    distanceM !== null &&
      translate('terms.fromAddress', {
        distance: format.toDistance(distanceM),
      }),
  ]
    .filter(Boolean)
    .join(' · ');
}

function listVisitFacts(pdf, log) {
  const { translate, format } = pdf;
  const { shift } = log;
  const corrections = shift.corrections
    .filter(({ status }) => status === 'confirmed')
    .map(
      ({ requesterName, requestedAt, reason }) =>
        `${requesterName} · ${format.toDateTime(requestedAt)}: ${reason}`,
    );
  const flags = shift.flags.map(({ code, reason }) =>
    [translate(`terms.flags.${code}`), reason].filter(Boolean).join(': '),
  );
  return Object.entries({
    client: log.clientName,
    staff: log.staffName,
    writtenBy: log.authorId !== log.staffId && log.authorName,
    service: `${log.serviceName} (${log.serviceCode})`,
    serviceDate: format.toDate(log.serviceDate),
    clockIn: describeClockEvent(pdf, shift, 'clockIn'),
    clockOut:
      !hasStatedEnd(shift) && describeClockEvent(pdf, shift, 'clockOut'),
    adjustedTimes:
      isAdjusted(shift) &&
      format.toTimeRange(shift.effectiveStart, shift.effectiveEnd),
    corrections: corrections.join('\n'),
    units: `${log.units} (${format.toDuration(shift.minutes)})`,
    flags: flags.join('\n'),
    enteredBy:
      shift.enteredBy &&
      `${shift.enteredByName} · ${format.toDateTime(shift.createdAt)}`,
    confirmedBy:
      shift.confirmedAt &&
      `${shift.confirmerName} · ${format.toDateTime(shift.confirmedAt)}`,
    reasonCode: shift.reasonCode,
    status: translate(`terms.statuses.${getDisplayStatus(log)}`),
    approvedBy:
      log.approvedAt &&
      `${log.approverName} · ${format.toDateTime(log.approvedAt)}`,
    evvStatus:
      log.approvedAt && translate(`terms.evvStatuses.${log.evvStatus}`),
    voidReason: log.voidReason,
  }).map(([label, value]) => [translate(`terms.labels.${label}`), value]);
}

/** Writes a log with its `shift`, as `serviceLogType.present` returns it. */
export function writeServiceLog(pdf, log) {
  const { translate, format } = pdf;
  pdf.addFacts(listVisitFacts(pdf, log));
  if (log.shift.activities.length > 0) {
    pdf.addSubheading(translate('terms.labels.activities'));
    pdf.addFacts(
      log.shift.activities.map(({ at, type, note }) => [
        format.toTime(at),
        [translate(`terms.activityTypes.${type}`), note]
          .filter(Boolean)
          .join(': '),
      ]),
    );
  }
  pdf.addSubheading(translate('terms.labels.narrative'));
  pdf.addParagraph(log.narrative);
}

/** A listener of `serviceLog.exporting` may append to `pdf`. */
export async function exportServiceLog(context) {
  const log = await serviceLogType.present(context, context.record);
  return createPdfResponse(context, {
    fileName: `service-log-${log.serviceDate}.pdf`,
    title: context.translate('serviceLogs.title'),
    async write(pdf) {
      writeServiceLog(pdf, log);
      await context.emitEvent('serviceLog.exporting', { log, pdf });
    },
  });
}
