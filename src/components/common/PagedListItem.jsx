import { memo } from 'react';

/** Keeps a mounted row from rendering again each time the list's window moves. */
const PagedListItem = ({ item, renderItem }) => renderItem(item);

export default memo(PagedListItem);
