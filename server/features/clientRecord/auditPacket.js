import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';
import { describeIncidentType } from '../../../rules/incidents.js';
import { createPdfResponse } from '../../pdf/createPdf.js';
import { pdfStyles } from '../../pdf/PdfWriter.js';
import { writeCaseNote } from '../caseNotes/pdf.js';
import { writeObservations } from '../goals/pdf.js';
import { writeIncident } from '../incidents/pdf.js';
import { writeServiceLog } from '../serviceLogs/pdf.js';
import { loadPacketRecords } from './packetRecords.js';
import { writeFigures } from './writeFigures.js';

function writeServiceTotals(pdf, logs) {
  const { translate, format } = pdf;
  const columns = ['service', 'visits', 'approved', 'time', 'units'].map(
    (name, index) => ({
      title: translate(`auditPacket.${name}`),
      ...(index === 0 ? { share: 3 } : { share: 1, align: 'right' }),
    }),
  );
  const logsByService = groupBy(
    logs,
    log => `${log.serviceName} (${log.serviceCode})`,
  );
  pdf.addTable(
    columns,
    Object.entries(logsByService).map(([service, serviceLogs]) => [
      service,
      serviceLogs.length,
      serviceLogs.filter(log => log.status === 'approved').length,
      format.toDuration(sumBy(serviceLogs, 'shift.minutes')),
      sumBy(serviceLogs, 'units'),
    ]),
  );
}

function writeCover(pdf, { record: client, actor, now }, packet) {
  const { translate, format } = pdf;
  const facts = {
    dob: client.dob && format.toDate(client.dob),
    medicaidId: client.medicaidId,
    programs: client.programCodes.join(', '),
    preparedBy: `${actor.displayName} · ${format.toDateTime(now)}`,
    logs: packet.logs.length,
    notes: packet.notes.length,
    incidents: packet.incidents.length,
    voided: packet.voidedCount,
  };
  pdf.addFacts(
    Object.entries(facts).map(([name, value]) => [
      translate(`auditPacket.${name}`),
      value,
    ]),
  );
  writeServiceTotals(pdf, packet.logs);
  pdf.addParagraph(translate('auditPacket.scope'), pdfStyles.small);
}

/** Yields after each record, so that a long packet doesn't hold up other requests. */
async function writeRecords(pdf, records, { name, describe, write }) {
  if (records.length === 0) {
    return;
  }
  pdf.addPage();
  pdf.addParagraph(pdf.translate(`auditPacket.${name}`), pdfStyles.title);
  for (const record of records) {
    pdf.addHeading(
      `${pdf.format.toDate(record.serviceDate)} · ${describe(record)}`,
    );
    write(pdf, record);
    pdf.addRule();
    await yieldToEventLoop();
  }
}

function writeLogWithObservations(pdf, log) {
  writeServiceLog(pdf, log);
  writeObservations(pdf, log.observations);
}

export async function exportAuditPacket(context) {
  const { record: client, query: range, translate } = context;
  const packet = await context.transact(transactionContext =>
    loadPacketRecords(transactionContext, client.id, range),
  );
  context.annotateAudit(range);
  return createPdfResponse(context, {
    fileName: `audit-packet-${range.from}-${range.to}.pdf`,
    title: translate('auditPacket.title'),
    async write(pdf) {
      pdf.addHeading(
        `${client.displayName} · ${pdf.format.toDateRange(range.from, range.to)}`,
      );
      writeCover(pdf, context, packet);
      await writeRecords(pdf, packet.logs, {
        name: 'logs',
        describe: log => log.serviceName,
        write: writeLogWithObservations,
      });
      await writeFigures(pdf, packet.figures);
      await writeRecords(pdf, packet.notes, {
        name: 'notes',
        describe: note => translate(`caseNoteTypes.${note.type}`),
        write: writeCaseNote,
      });
      await writeRecords(pdf, packet.incidents, {
        name: 'incidents',
        describe: incident => describeIncidentType(translate, incident.type),
        write: writeIncident,
      });
    },
  });
}
