import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';

/**
 * Indexes the areas of `src/screens/`. An area is `{ messages, slots }`, where
 * `slots` maps a slot's name to entries. Any entry may have a `permission` (by
 * default, any staff member) and an `order`. `docs/architecture.md` lists the slots.
 */
export function createRegistry(areas) {
  const getEntries = memoize(name => {
    const entries = areas.flatMap(area => area.slots?.[name] ?? []);
    return sortBy(entries, 'order').map((entry, key) => ({ key, ...entry }));
  });

  return {
    getEntries,

    /** Tells whether the sidebar links to the screen `name`. */
    isLinked: name =>
      [...getEntries('links'), ...getEntries('admin.links')].some(
        link => link.screen === name,
      ),
  };
}
