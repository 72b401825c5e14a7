export const describeAddress = ({ line1, line2, city, state, zip }) =>
  [line1, line2, city, `${state} ${zip}`.trim()].filter(Boolean).join(', ');
