function writeStatement({ translate, format }, { text, isExcerpt, citation }) {
  const source =
    citation.title ?? translate(`assistantTerms.sources.${citation.type}`);
  return `• ${isExcerpt ? `“${text}”` : text} (${source}, ${format.toDate(citation.date)})`;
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
