import { getDisplayStatus } from '../../../rules/statusTransitions.js';

/** Returns a record's status and history as `[label, value]` pairs for a PDF. */
export const listReviewFacts = ({ translate, format }, record) => [
  [
    translate('terms.labels.status'),
    translate(`terms.statuses.${getDisplayStatus(record)}`),
  ],
  [
    translate('review.origin'),
    record.aiGenerated && translate('review.aiGenerated'),
  ],
  ...record.history.map(({ action, at, staffName, reason }) => [
    translate(`review.actions.${action}`),
    [staffName, format.toDateTime(at), reason].filter(Boolean).join(' · '),
  ]),
];
