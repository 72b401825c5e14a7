import { useState } from 'react';

/**
 * The state of a list whose items are edited in an `ItemSheet`. While one is open,
 * `sheetProps` has its `item` and the sheet's handlers.
 */
export function useListEditor(items, onChange) {
  const [editedItem, setEditedItem] = useState(null);
  const { item, index } = editedItem ?? {};
  const close = () => setEditedItem(null);
  const replaceItem = (...newItems) => {
    onChange([
      ...items.slice(0, index),
      ...newItems,
      ...items.slice(index + 1),
    ]);
    close();
  };

  return {
    editItem: itemIndex =>
      setEditedItem({ item: items[itemIndex], index: itemIndex }),
    editNewItem: newItem =>
      setEditedItem({ item: newItem, index: items.length }),
    sheetProps: editedItem && {
      item,
      onSave: replaceItem,
      onRemove: index < items.length ? () => replaceItem() : undefined,
      onCancel: close,
    },
  };
}
