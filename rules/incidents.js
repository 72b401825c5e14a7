export const incidentStatuses = ['draft', 'submitted', 'reviewed', 'closed'];
export const openIncidentStatuses = ['draft', 'submitted', 'reviewed'];
export const severities = ['low', 'medium', 'high', 'critical'];
export const urgentSeverities = ['high', 'critical'];

export const incidentTransitions = {
  submit: { from: ['draft'], to: 'submitted' },
  reject: { from: ['submitted'], to: 'draft' },
  review: { from: ['submitted'], to: 'reviewed' },
  close: { from: ['reviewed'], to: 'closed' },
};

/** The types that the app offers. The API also accepts any other short text. */
export const incidentTypes = [
  'fall',
  'injury',
  'medical',
  'medication_error',
  'behavior',
  'peer_to_peer',
  'restraint',
  'missing_person',
  'abuse',
  'neglect',
  'exploitation',
  'property_damage',
  'law_enforcement',
  'death',
  'other',
];

/** States want these reported whatever severity the reporter chose. */
export const seriousTypes = ['abuse', 'neglect', 'exploitation', 'death'];

export const injuryKinds = [
  'bruise',
  'scrape',
  'cut',
  'swelling',
  'burn',
  'bite',
  'pain',
  'fracture',
  'other',
];

export const describeIncidentType = (translate, type) =>
  incidentTypes.includes(type)
    ? translate(`incidentTerms.types.${type}`)
    : type;

export const describeBodyRegion = (translate, { side, region }) =>
  translate(`incidentTerms.regionOn.${side}`, {
    region: translate(`incidentTerms.regions.${region}`),
  });

/** Returns the `{ label, value }` facts that head a report, on screen and in its PDF. */
export function listIncidentFacts({ translate, format }, incident) {
  const { severity, occurredAt, discoveredAt } = incident;
  const joinNames = members =>
    members.map(member => member.displayName).join(', ');
  return Object.entries({
    type: describeIncidentType(translate, incident.type),
    severity: severity && translate(`incidentTerms.severities.${severity}`),
    occurredAt: occurredAt && format.toDateTime(occurredAt),
    discoveredAt: occurredAt && format.toDateTime(discoveredAt ?? occurredAt),
    location: incident.location,
    reporter: incident.reporterName,
    involvedStaff: joinNames(incident.involvedStaff),
    peopleInvolved: incident.peopleInvolved,
    sentTo: joinNames(incident.reviewers),
  }).map(([field, value]) => ({
    label: translate(`incidentTerms.labels.${field}`),
    value,
  }));
}

/** Returns the ids of the involved staff, but for the reporter and `readers`. */
export const listExcludedStaffIds = (
  { involvedStaff = [], reporterId },
  readers,
) =>
  involvedStaff
    .map(member => member.id)
    .filter(
      id => id !== reporterId && readers.every(reader => reader.id !== id),
    );

/**
 * Chooses who reviews an incident: the client's case `managers`, unless there
 * is none or one is involved; then the `admins` who aren't involved. Only an
 * organization with nobody else sends it to its reporter, or last of all to an
 * involved admin.
 */
export function chooseReviewers(incident, { managers, admins }) {
  const isInvolved = member =>
    incident.involvedStaff.some(({ id }) => id === member.id);
  const isIndependent = member =>
    !isInvolved(member) && member.id !== incident.reporterId;
  const groupsByPreference = [
    managers.some(isInvolved) ? [] : managers.filter(isIndependent),
    admins.filter(isIndependent),
    managers.filter(isIndependent),
    [...managers, ...admins].filter(member => !isInvolved(member)),
  ];
  return groupsByPreference.find(group => group.length > 0) ?? admins;
}
