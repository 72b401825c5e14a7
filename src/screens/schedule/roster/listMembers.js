function getMemberState(shift, isAbsent) {
  if (shift) {
    return shift.effectiveEnd ? 'departed' : 'clockedIn';
  }
  return isAbsent ? 'absent' : 'present';
}

/** Returns `{ client, shift, state }` for each client. `shift` is the running or the last one. */
export const listMembers = ({ clients, shifts, absentClientIds }) =>
  clients.map(client => {
    const clientShifts = shifts.filter(
      ({ clientId }) => clientId === client.id,
    );
    const shift =
      clientShifts.find(each => !each.effectiveEnd) ?? clientShifts.at(-1);
    const state = getMemberState(shift, absentClientIds.includes(client.id));
    return { client, shift, state };
  });
