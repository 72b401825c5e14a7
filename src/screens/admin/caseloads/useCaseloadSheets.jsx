import { useState } from 'react';
import AssignSheet from './AssignSheet';
import LinkSheet from './LinkSheet';
import TransferSheet from './TransferSheet';

const sheetComponents = {
  assign: AssignSheet,
  transfer: TransferSheet,
  edit: LinkSheet,
};

/**
 * Returns the open `sheet` to render, and `openSheet(name, link?)`. `member` and
 * `client`, if given, are picked in it from the start.
 */
export function useCaseloadSheets({ member, client }, initialName) {
  const [{ name, link }, setOpenSheet] = useState({ name: initialName });
  const Component = sheetComponents[name];
  return {
    sheet: Component && (
      <Component
        member={member}
        client={client}
        link={link}
        onClose={() => setOpenSheet({})}
      />
    ),
    openSheet: (newName, newLink) =>
      setOpenSheet({ name: newName, link: newLink }),
  };
}
