import { describeOnEachStore } from '../support/describeOnEachStore.js';
import {
  addColleague,
  buildTimes,
  listOccurrences,
  scheduleOn,
} from '../support/schedule.js';
import {
  FRI,
  MON,
  SAT,
  setUpScheduleWeek,
  THU,
  WED,
} from '../support/scheduleWeek.js';
import { startShift } from '../support/visits.js';

describeOnEachStore('a caseload that moves to a colleague', server => {
  const { agency, scheduleDaily, changeSeries, listField } =
    setUpScheduleWeek(server);
  let admin, manager, dsp, colleague;

  beforeEach(async () => {
    ({ admin, manager, dsp } = agency);
    colleague = await addColleague(agency, []);
  });

  const transferCaseload = startDate =>
    admin.ok.post('/caseloads/transfer', {
      fromStaffId: dsp.id,
      toStaffId: colleague.id,
      startDate,
    });

  test('takes its visits along from the start date', async () => {
    await scheduleDaily();
    await transferCaseload(FRI);
    expect(await listField('staffId', THU, SAT)).toEqual([
      dsp.id,
      colleague.id,
      colleague.id,
    ]);
  });

  test('moves each series from its own first open date', async () => {
    const started = await scheduleDaily(buildTimes(MON, '11:00', '13:00'));
    await scheduleDaily({
      ...buildTimes(MON, '15:00', '16:00'),
      note: 'Use the side door.',
    });
    await startShift(agency, { assignmentId: started.id });
    await transferCaseload(WED);
    expect(await listOccurrences(colleague, WED, THU)).toMatchObject([
      { date: WED, note: 'Use the side door.' },
      { date: THU, assignmentId: started.id },
      { date: THU, note: 'Use the side door.' },
    ]);
  });

  test('leaves a visit that has been started', async () => {
    const assignment = await scheduleDaily(buildTimes(MON, '11:00', '15:00'));
    await startShift(agency, { assignmentId: assignment.id });
    await transferCaseload(WED);
    expect(await listField('staffId', WED, THU)).toEqual([
      dsp.id,
      colleague.id,
    ]);
  });

  test('leaves a date that was handed to someone else', async () => {
    await changeSeries(await scheduleDaily(), 'this', FRI, {
      staffId: manager.id,
    });
    await transferCaseload(THU);
    expect(await listField('staffId', THU, FRI)).toEqual([
      colleague.id,
      manager.id,
    ]);
  });

  test('reports a series that would double-book the colleague', async () => {
    await scheduleDaily();
    await scheduleOn(agency, FRI, {
      staffId: colleague.id,
      clientIds: [],
      serviceCode: null,
      title: 'Training',
    });
    expect(await transferCaseload(THU)).toMatchObject({
      movedAssignmentCount: 0,
      uncoveredAssignmentCount: 1,
    });
  });
});
