// A `rosterType` is `clientRoster` or `staffRoster`. Its planner has
// `findStored(identity, rowNumber)`, `buildRecord(base, values)` and
// `buildLinks(record, values)`, and each may throw a `RowError`.
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import isEqual from 'lodash/isEqual.js';
import uniqBy from 'lodash/uniqBy.js';
import { v7 as createId } from 'uuid';
import { hasPermission } from '../../../rules/permissions.js';
import { matchesSearch } from '../../../rules/searchText.js';
import { ForbiddenError } from '../../http/errors.js';
import { getPairKey, planLinks } from '../caseloads/links.js';
import { RowError } from './RowError.js';

const ROWS_PER_TURN = 200;

function getDisplayName({ displayName, firstName, lastName }) {
  if (!displayName) {
    return [firstName, lastName].filter(Boolean).join(' ');
  }
  // Beside a surname column, a column called "Name" may hold first names only.
  const lacksLastName =
    lastName && !firstName && !matchesSearch(displayName, lastName);
  return lacksLastName ? `${displayName} ${lastName}` : displayName;
}

function planRow(planner, row, rowNumbersById) {
  const displayName = getDisplayName(row.values);
  if (!displayName) {
    throw new RowError('displayName', 'missingName');
  }
  const identity = { ...row.values, displayName };
  const stored = planner.findStored(identity, row.number);
  if (rowNumbersById.has(stored?.id)) {
    throw new RowError('displayName', 'repeatedPerson', {
      row: rowNumbersById.get(stored.id),
    });
  }
  // A name joined from the legal names doesn't replace a stored display name.
  const values = row.values.displayName ? identity : row.values;
  const record = planner.buildRecord(
    stored ?? { id: createId(), displayName },
    values,
  );
  rowNumbersById.set(record.id, row.number);
  return {
    number: row.number,
    record,
    isNew: !stored,
    changedFields: stored
      ? Object.keys(record).filter(
          field => !isEqual(record[field], stored[field]),
        )
      : [],
    links: planner.buildLinks(record, values),
  };
}

/** A link that is active today is left as it is, with its end date. */
async function planCaseloads({ store, actor, today }, links) {
  if (links.length > 0 && !hasPermission(actor, 'caseload-manage')) {
    throw new ForbiddenError();
  }
  const { additions, promotions } = await planLinks(
    store,
    uniqBy(links, getPairKey).map(link => ({
      ...link,
      startDate: today,
      endDate: today,
    })),
  );
  return {
    additions: additions.map(link => ({ ...link, endDate: null })),
    promotions,
  };
}

/** Works out what importing the parsed `rows` would write, and writes nothing. */
export async function planImport(context, rosterType, rows) {
  const planner = await rosterType.createPlanner(context);
  const rowNumbersById = new Map();
  const entries = [];
  const problems = [];
  for (const [index, row] of rows.entries()) {
    problems.push(
      ...row.problems.map(problem => ({ ...problem, row: row.number })),
    );
    try {
      if (row.problems.length === 0) {
        entries.push(planRow(planner, row, rowNumbersById));
      }
    } catch (error) {
      if (!(error instanceof RowError)) {
        throw error;
      }
      problems.push({ ...error.problem, row: row.number });
    }
    if (index % ROWS_PER_TURN === 0) {
      context.reportProgress({
        step: 'checking',
        doneCount: index + 1,
        rowCount: rows.length,
      });
      await yieldToEventLoop();
    }
  }
  return {
    entries,
    problems,
    creates: entries.filter(entry => entry.isNew),
    updates: entries.filter(entry => entry.changedFields.length > 0),
    caseloads: await planCaseloads(
      context,
      entries.flatMap(entry => entry.links),
    ),
  };
}
