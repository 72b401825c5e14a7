import { getFormatter } from '../../../rules/formatter.js';
import {
  describeTimes,
  groupByDate,
  joinClientNames,
  listDates,
} from '../../../rules/occurrences.js';
import { addDays } from '../../../rules/time.js';
import { createPdfResponse } from '../../pdf/createPdf.js';
import { pdfStyles } from '../../pdf/PdfWriter.js';
import { readSchedule } from './occurrences.js';

const MAX_PRINTED_OCCURRENCES = 3000;

const columnShares = {
  'scheduleTerms.time': 5,
  'terms.labels.client': 6,
  'schedule.serviceOrActivity': 9,
  'terms.labels.staff': 5,
  'terms.labels.status': 3,
};

async function describeSubject({ store, actor, query, translate }) {
  const options = { fields: ['displayName'] };
  const people = [
    query.staffId && (await store.staff.get(query.staffId, options)),
    query.clientId && (await store.clients.get(query.clientId, options)),
  ].filter(Boolean);
  if (people.length > 0) {
    return people.map(person => person.displayName).join(' · ');
  }
  return query.everyone
    ? translate('scheduleTerms.everyone')
    : actor.displayName;
}

function toCells({ translate, format }, occurrence) {
  const { title, serviceName, siteName, note, staffName, status } = occurrence;
  const heading = [title, serviceName, siteName].filter(Boolean).join(' · ');
  return [
    describeTimes(format, occurrence),
    joinClientNames(occurrence),
    note ? `${heading}\n${note}` : heading,
    staffName,
    translate(`scheduleTerms.statuses.${status}`),
  ];
}

function writeDay(pdf, date, occurrences) {
  pdf.addHeading(pdf.format.toLongDay(date));
  if (!occurrences) {
    pdf.addParagraph(
      pdf.translate('scheduleTerms.nothingPlanned'),
      pdfStyles.label,
    );
    return;
  }
  pdf.addTable(
    Object.entries(columnShares).map(([key, share]) => ({
      title: pdf.translate(key),
      share,
    })),
    occurrences.map(occurrence => toCells(pdf, occurrence)),
  );
}

export async function exportWeek(context) {
  const { query, translate, organization } = context;
  const from = query.weekStart;
  const to = addDays(from, 6);
  const occurrencesByDate = groupByDate(
    await readSchedule(
      context,
      { ...query, from, to },
      MAX_PRINTED_OCCURRENCES,
    ),
  );
  const format = getFormatter(translate.lng, organization.timezone);
  return createPdfResponse(context, {
    fileName: `schedule-${from}.pdf`,
    title: translate('schedule.weekTitle'),
    subtitle: `${await describeSubject(context)} · ${format.toDateRange(from, to)}`,
    layout: 'landscape',
    write(pdf) {
      for (const date of listDates(from, to)) {
        writeDay(pdf, date, occurrencesByDate.get(date));
      }
    },
  });
}
