import { addDays, addMinutes, toInstant } from '../../../rules/time.js';

const fall = {
  type: 'fall',
  severity: 'medium',
  location: 'Kitchen, at home',
  narrative:
    'Ana slipped on water by the sink and landed on her right knee and hand. She did not hit her head, and there was no sign of a seizure. She stood up with my help and walked without a limp.',
  followUp:
    'Cleaned the scrape and applied ice for 15 minutes. Asked Carmen for a non-slip mat.',
  injuries: [
    { side: 'front', region: 'right_knee', kind: 'bruise', note: 'About 3 cm' },
    {
      side: 'front',
      region: 'right_hand',
      kind: 'scrape',
      note: 'On the palm',
    },
  ],
};

const missedDose = {
  type: 'medication_error',
  severity: 'low',
  location: 'At home',
  narrative:
    "Last night's metformin was still in José's organizer this morning. His blood sugar was 148, and he felt well.",
  followUp:
    'The nurse said not to double the dose. Set an evening alarm on his phone.',
};

const leftSupervision = {
  type: 'missing_person',
  severity: 'high',
  location: 'Grocery store on High Street',
  peopleInvolved: 'Store manager, Alan Pruitt',
  narrative:
    'The fire alarm was tested while we were in the checkout line. Marcus ran out through the side door, and was out of my sight for about 12 minutes. The store manager found him sitting at the bus shelter. He had a scrape on his left forearm and no other injury.',
  followUp:
    'Took him home, where he settled with his headphones. The store tests its alarm on the first Thursday of the month.',
  injuries: [{ side: 'back', region: 'left_forearm', kind: 'scrape' }],
};

/** Adds `demo.incidents`: a `closed`, a `reviewed` and a `submitted` one. */
export default async function seedIncidents(demo) {
  const { users, clients, clock, now, today, timeZone } = demo;
  const getPastInstant = (daysAgo, time) =>
    toInstant(addDays(today, -daysAgo), time, timeZone);

  async function fileIncident(reporter, client, occurredAt, values, toldName) {
    clock.setTime(addMinutes(occurredAt, 50));
    const incident = await reporter.ok.post('/incidents', {
      ...values,
      clientId: client.id,
      occurredAt,
      notifications: [{ name: toldName, at: addMinutes(occurredAt, 25) }],
      submittedAt: clock.now(),
    });
    clock.setTime(addMinutes(occurredAt, 170));
    return incident;
  }
  const sendAction = ({ id }, action, body) =>
    users.manager.ok.post(`/incidents/${id}/${action}`, body);

  const closed = await fileIncident(
    users.dsp,
    clients.ana,
    getPastInstant(19, '10:20'),
    fall,
    'Carmen Rivera (Mother)',
  );
  await sendAction(closed, 'review');
  clock.setTime(getPastInstant(15, '14:00'));
  await sendAction(closed, 'close', {
    reason: 'The mat is in place, and the bruise has faded.',
  });

  const reviewed = await fileIncident(
    users.spanishDsp,
    clients.jose,
    getPastInstant(4, '08:15'),
    missedDose,
    'Agency nurse',
  );
  await sendAction(reviewed, 'review');
  await users.manager.ok.post('/tasks', {
    incidentId: reviewed.id,
    clientId: reviewed.clientId,
    title: 'Ask the pharmacy for blister packs',
    dueAt: toInstant(addDays(today, 3), '17:00', timeZone),
  });

  const submitted = await fileIncident(
    users.dsp,
    clients.marcus,
    addMinutes(now, -19 * 60),
    leftSupervision,
    'Denise Bell (Sister)',
  );
  demo.incidents = { closed, reviewed, submitted };
}
