// A `service` has `billingCodes`: each payer's `{ procedureCode, modifiers }`.

export const formatCodes = ({ procedureCode, modifiers }) =>
  `${procedureCode} ${modifiers}`.trim();

/** Returns the values that an aggregator's entry for `service` starts with. */
export const getInitialCodes = service => ({
  serviceId: service?.id,
  procedureCode: service?.code,
  modifiers: '',
  ...service?.billingCodes[0],
});

/** Payers match a claim to its visit by these codes, and deny it if they differ. */
export const differsFromBilling = (entry, { billingCodes }) =>
  billingCodes.length > 0 &&
  !billingCodes.map(formatCodes).includes(formatCodes(entry));
