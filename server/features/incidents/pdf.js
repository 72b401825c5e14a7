import {
  describeBodyRegion,
  listIncidentFacts,
} from '../../../rules/incidents.js';
import { createPdfResponse } from '../../pdf/createPdf.js';
import { listReviewFacts } from '../review/pdfFacts.js';
import { drawBodyOutlines } from './drawBodyOutlines.js';
import { incidentType } from './recordType.js';

const joinParts = (...parts) => parts.filter(Boolean).join(' · ');

function writeInjuries(pdf, injuries) {
  const { translate } = pdf;
  drawBodyOutlines(pdf, injuries);
  pdf.addFacts(
    injuries.map((injury, index) => [
      `${index + 1}. ${translate(`incidentTerms.injuryKinds.${injury.kind}`)}`,
      joinParts(describeBodyRegion(translate, injury), injury.note),
    ]),
  );
}

const writeNotifications = (pdf, notifications) =>
  pdf.addFacts(
    notifications.map(({ name, at }) => [pdf.format.toDateTime(at), name]),
  );

/** A deadline that was met also has the fields of its report. */
function writeDeadlines(pdf, deadlines) {
  const { translate, format } = pdf;
  pdf.addFacts(
    deadlines.map(({ name, dueAt, at, staffName, reference }) => [
      name,
      joinParts(
        translate('incidentTerms.dueOn', { time: format.toDateTime(dueAt) }),
        at
          ? translate('incidentTerms.reportedOn', {
              time: format.toDateTime(at),
              name: staffName,
            })
          : translate('incidents.notReported'),
        reference,
      ),
    ]),
  );
}

const writeText = (pdf, text) => pdf.addParagraph(text);

/** Writes an incident that has its `deadlines` attached. */
export function writeIncident(pdf, incident) {
  const { translate } = pdf;
  const writeSection = (field, content, write) => {
    if (content.length > 0) {
      pdf.addSubheading(translate(`incidentTerms.labels.${field}`));
      write(pdf, content);
    }
  };
  pdf.addFacts([
    [translate('terms.labels.client'), incident.clientName],
    ...listIncidentFacts(pdf, incident).map(fact => [fact.label, fact.value]),
    ...listReviewFacts(pdf, incident),
  ]);
  writeSection('narrative', incident.narrative, writeText);
  writeSection('injuries', incident.injuries, writeInjuries);
  writeSection('followUp', incident.followUp, writeText);
  writeSection('notifications', incident.notifications, writeNotifications);
  writeSection(
    'deadlines',
    [...incident.reports, ...incident.deadlines],
    writeDeadlines,
  );
}

export async function exportIncident(context) {
  const incident = await incidentType.present(context, context.record);
  return createPdfResponse(context, {
    fileName: `incident-${incident.serviceDate}.pdf`,
    title: context.translate('incidentTerms.title'),
    write: pdf => writeIncident(pdf, incident),
  });
}
