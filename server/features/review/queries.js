/** Returns the caller's drafts, which a device needs in order to edit offline. */
export const findOwnDrafts = ({ store, actor }, recordType) =>
  store[recordType.table].findAll({
    where: { authorId: actor.id, status: 'draft', voidedAt: null },
    sort: 'createdAt',
    direction: 'desc',
  });

/** Builds the counter of the records that wait for review. */
export const createSubmittedCounter = recordType => ({
  permission: recordType.reviewPermission,
  count: ({ store }) =>
    store[recordType.table].count({ status: 'submitted', voidedAt: null }),
});
