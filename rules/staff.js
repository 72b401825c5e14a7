/** Tells whether `member` can be given work. */
export const isActiveStaff = member =>
  member.active && member.role !== 'signer';
