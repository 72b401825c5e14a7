/** Returns the name, any signature status and the date of a citation's source. */
export const describeSource = (
  { translate, format },
  { type, title, signatureStatus, date },
) =>
  [
    title ?? translate(`assistantTerms.sources.${type}`),
    signatureStatus &&
      translate(`formTerms.signatureStatuses.${signatureStatus}`),
    format.toDate(date),
  ].filter(Boolean);
