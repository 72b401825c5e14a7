// Random days of field work over a faulty network, through the app's outbox and
// HTTP client and the server's routes.
import fc from 'fast-check';
import { addDays, addMinutes, MINUTE_MS } from '../../../rules/time.js';
import { createAgency } from '../agency.js';
import { faults, startFaultyProxy } from '../faultyProxy.js';
import { compareRecords } from './compareRecords.js';
import { startOutboxDevice } from './outboxDevice.js';
import { createVisitWrites, PING_INTERVAL_MINUTES } from './visitWrites.js';

const FIRST_DATE = '2024-01-01';
// The extra millisecond keeps device times distinct across clock jumps.
const STEP_MS = PING_INTERVAL_MINUTES * MINUTE_MS + 1;
const MAX_CLOCK_JUMP_MINUTES = 180;

function createRandom(seed) {
  const arbitrary = fc.noBias(fc.infiniteStream(fc.nat()));
  const [integers] = fc.sample(arbitrary, { seed, numRuns: 1 });
  const pickInteger = bound => integers.next().value % bound;
  return {
    pickInteger,
    pickItem: items => items[pickInteger(items.length)],
    hasChance: percent => pickInteger(100) < percent,
  };
}

class Simulation {
  expected = new Map();
  counts = { restarts: 0, clockJumps: 0, faults: 0 };
  clockOffsetMinutes = 0;
  isOffline = false;

  constructor(agency, seed) {
    this.agency = agency;
    this.random = createRandom(seed);
  }

  setTime(instant) {
    this.time = new Date(instant).toISOString();
    this.agency.server.parts.clock.setTime(this.time);
  }

  getDeviceTime = () => addMinutes(this.time, this.clockOffsetMinutes);

  async restartDevice() {
    this.counts.restarts += 1;
    await this.device.restart();
  }

  crashBeforeReply = async forwardRequest => {
    await forwardRequest();
    await this.restartDevice();
    return null;
  };

  chooseFault = () => {
    if (this.isOffline) {
      return faults.dropRequest;
    }
    if (!this.random.hasChance(25)) {
      return faults.none;
    }
    this.counts.faults += 1;
    const { none, ...networkFaults } = faults;
    return this.random.pickItem([
      ...Object.values(networkFaults),
      this.crashBeforeReply,
    ]);
  };

  /** Lets time pass, saves `buildWrite(deviceTime)`, and returns that time. */
  async runStep(buildWrite) {
    const { random, device } = this;
    this.setTime(Date.parse(this.time) + STEP_MS);
    if (random.hasChance(4)) {
      this.counts.clockJumps += 1;
      this.clockOffsetMinutes =
        random.pickInteger(2 * MAX_CLOCK_JUMP_MINUTES) - MAX_CLOCK_JUMP_MINUTES;
    }
    if (random.hasChance(6)) {
      this.isOffline = !this.isOffline;
    }
    const at = this.getDeviceTime();
    await device.outbox.enqueue(buildWrite(at));
    await device.outbox.flush();
    if (random.hasChance(6)) {
      await this.restartDevice();
    }
    return at;
  }

  /** The server caps a log's own times at its clock, so a fast device's aren't kept. */
  async runLogStep(field, buildWrite) {
    const at = await this.runStep(buildWrite);
    return this.clockOffsetMinutes > 0 ? {} : { [field]: at };
  }

  async recordDuringShift(visit) {
    if (this.random.hasChance(75)) {
      const at = await this.runStep(visit.addPing);
      this.expected.set(`ping ${visit.shiftId} ${at}`, {});
      return;
    }
    await this.runStep(at => {
      const write = visit.addActivity(at);
      this.expected.set(`activity ${write.recordId}`, { at });
      return write;
    });
  }

  async workVisit() {
    const { random, expected } = this;
    const visit = createVisitWrites(this.agency.client.id);
    const startLog = async () => {
      const creation = await this.runLogStep('createdAt', visit.createLog);
      await this.runStep(() => visit.saveNarrative('First notes.'));
      return creation;
    };
    const clockInAt = await this.runStep(visit.clockIn);
    const earlyCreation = random.hasChance(30) ? await startLog() : null;
    for (let count = random.pickInteger(7); count > 0; count -= 1) {
      await this.recordDuringShift(visit);
    }
    const clockOutAt = await this.runStep(visit.clockOut);
    const creation = earlyCreation ?? (await startLog());
    const narrative = `Visit from ${clockInAt}.`;
    await this.runStep(() => visit.saveNarrative(narrative));
    const submission = await this.runLogStep('submittedAt', visit.submitLog);
    expected.set(`shift ${visit.shiftId}`, { clockInAt, clockOutAt });
    expected.set(`clock-out ${visit.shiftId}`, {});
    expected.set(`log ${visit.logId}`, { narrative, ...creation });
    expected.set(`submission ${visit.logId}`, {
      status: 'submitted',
      ...submission,
    });
  }

  async workDay(date) {
    this.setTime(`${date}T13:00:00Z`);
    this.clockOffsetMinutes = 0;
    for (let count = 1 + this.random.pickInteger(2); count > 0; count -= 1) {
      await this.workVisit();
    }
  }
}

/**
 * Works `dayCount` days in a new agency on `server`, whose clock it moves, so
 * that tokens expire. Returns the `problems` found, and `counts` of what happened.
 */
export async function simulateFieldDays(server, { seed, dayCount }) {
  const agency = await createAgency(server);
  const { email, password, orgId } = agency.dsp;
  const simulation = new Simulation(agency, seed);
  simulation.setTime(FIRST_DATE);
  const proxy = await startFaultyProxy(server.url);
  proxy.chooseFault = simulation.chooseFault;
  const device = await startOutboxDevice({
    serverUrl: proxy.url,
    session: await agency.dsp.ok.post('/auth/login', { email, password }),
    getNow: simulation.getDeviceTime,
  });
  simulation.device = device;
  try {
    for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
      await simulation.workDay(addDays(FIRST_DATE, dayIndex));
    }
    proxy.setFault(faults.none);
    await device.outbox.flush();
  } finally {
    await device.outbox.stop();
    proxy.stop();
  }
  return {
    problems: {
      ...(await compareRecords(server, orgId, simulation.expected)),
      refused: device.refusalCodes,
    },
    counts: {
      records: simulation.expected.size,
      requests: proxy.requestUrls.length,
      tokenRefreshes: proxy.requestUrls.filter(url => url === '/auth/refresh')
        .length,
      ...simulation.counts,
    },
  };
}
