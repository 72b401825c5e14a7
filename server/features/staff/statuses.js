export const staffStatusFilters = {
  joined: { active: true, accountId: { ne: null } },
  invited: { active: true, accountId: null, invitedAt: { ne: null } },
  uninvited: { active: true, accountId: null, invitedAt: null },
  deactivated: { active: false },
};

export function getStaffStatus({ active, accountId, invitedAt }) {
  if (!active) {
    return 'deactivated';
  }
  if (accountId) {
    return 'joined';
  }
  return invitedAt ? 'invited' : 'uninvited';
}
