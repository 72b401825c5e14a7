import { addClient, createAgency } from './agency.js';
import {
  addColleague,
  listOccurrences,
  scheduleOn,
  toAgencyInstant,
} from './schedule.js';
import { workShift } from './visits.js';

export const [MON, TUE, WED, THU, FRI, SAT] = [12, 13, 14, 15, 16, 17].map(
  day => `2026-10-${day}`,
);

export const getStart = date => toAgencyInstant(date, '09:00');

/**
 * Sets the clock to noon on `WED` for each test, and gives `agency` a new `dsp`
 * and `client`. Returns `agency`, and actions on their 09:00 visits.
 */
export function setUpScheduleWeek(server) {
  const agency = {};
  const setClock = () =>
    server.parts.clock.setTime(toAgencyInstant(WED, '12:00'));

  beforeAll(async () => {
    setClock();
    Object.assign(agency, await createAgency(server));
  });

  beforeEach(async () => {
    setClock();
    agency.client = await addClient(agency.admin, [agency.manager]);
    agency.dsp = await addColleague(agency, [agency.client]);
  });

  return {
    agency,
    scheduleDaily: values =>
      scheduleOn(agency, MON, { recurrence: 'FREQ=DAILY', ...values }),
    changeSeries: ({ id }, scope, date, changes) =>
      agency.manager.patch(`/assignments/${id}`, {
        scope,
        occurrenceStart: getStart(date),
        ...changes,
      }),
    cancelSeries: ({ id }, scope, date) =>
      agency.manager.delete(
        `/assignments/${id}?scope=${scope}&occurrenceStart=${getStart(date)}`,
      ),
    workOccurrence: ({ id }, date, values) =>
      workShift(agency, {
        assignmentId: id,
        clockInAt: getStart(date),
        ...values,
      }),
    async listField(field, from = MON, to = SAT) {
      const filters = { clientId: agency.client.id };
      const occurrences = await listOccurrences(
        agency.admin,
        from,
        to,
        filters,
      );
      return occurrences.map(occurrence => occurrence[field]);
    },
  };
}
