/** Leaves out the shifts that a manager has corrected to zero minutes. */
export const notCancelledFilter = {
  or: [
    { minutes: { gt: 0 } },
    { adjustedClockOutAt: null },
    { confirmedAt: null },
  ],
};
