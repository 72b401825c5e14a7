import { describeSource } from '../../../../rules/citations.js';

function writeStatement(locale, { text, isExcerpt, citation }) {
  const source = describeSource(locale, citation).join(', ');
  return `• ${isExcerpt ? `“${text}”` : text} (${source})`;
}

function writePart(
  locale,
  { from, to, recordCount, citedRecordCount, statements },
) {
  const coverage = locale.translate('assistantTerms.coverage', {
    citedRecordCount,
    count: recordCount,
  });
  return [
    `${locale.format.toDateRange(from, to)} (${coverage})`,
    ...statements.map(statement => writeStatement(locale, statement)),
  ];
}

/** Returns a summary as the body of a note, with each citation spelled out. */
export function writeSummaryText(
  locale,
  { from, to, recordCounts, figures, parts },
) {
  const { translate, format } = locale;
  const counts = Object.entries(recordCounts).map(
    ([type, count]) =>
      `${translate(`assistantTerms.sourceCounts.${type}`)}: ${count}`,
  );
  const paragraphs = [
    [
      translate('assistant.summary.period', {
        period: format.toDateRange(from, to),
      }),
      counts.join(' · '),
    ],
    figures.map(({ label, text }) => `• ${label}: ${text}`),
    ...parts.map(part => writePart(locale, part)),
  ];
  return paragraphs
    .map(lines => lines.join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
