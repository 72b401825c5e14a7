import { addDays, toInstant } from '../../../rules/time.js';

const notes = [
  {
    client: 'ana',
    author: 'manager',
    daysAgo: 24,
    approver: 'admin',
    body: 'Quarterly meeting with Ana and her mother, Carmen. Ana wants to cook for her family at Easter, so we kept the lunch goal and added picture recipes for two new dishes. Carmen asked for all forms in Spanish. No seizures since October.',
  },
  {
    client: 'marcus',
    author: 'dsp',
    daysAgo: 12,
    approver: 'manager',
    body: 'Denise called to say that Marcus has a dental cleaning on the 20th. She asked us to rehearse the visit with his picture board. We added pictures of the chair and the light, and he went through them twice.',
  },
  {
    client: 'jose',
    author: 'spanishDsp',
    daysAgo: 6,
    approver: 'manager',
    body: 'José ha dormido mal esta semana y le cuesta levantarse. Su hermana Elena cree que echa de menos a su antiguo compañero de casa. Acordamos una videollamada con él cada domingo.',
  },
  {
    client: 'linh',
    author: 'dsp',
    daysAgo: 3,
    returnReason:
      'Please add who you spoke to at the clinic, and the date of the fitting.',
    body: 'Called the clinic about the new ankle brace. They will schedule a fitting.',
  },
  {
    client: 'ana',
    author: 'dsp',
    daysAgo: 1,
    body: 'Ana made a quesadilla with only one verbal prompt, and asked to try the rice recipe next. Her pill organizer has a cracked lid on Thursday; Carmen will bring a new one.',
  },
  {
    client: 'linh',
    author: 'eveningDsp',
    daysAgo: 1,
    body: 'Linh coughed twice on thin liquids at dinner. She was fine with the thickened drink. Her father agrees that we should ask the speech therapist to see her again.',
  },
];

export default async function seedCaseNotes(demo) {
  const { users, clients, clock, today, timeZone } = demo;
  for (const { client, author, daysAgo, body, ...review } of notes) {
    const date = addDays(today, -daysAgo);
    clock.setTime(toInstant(date, '20:10', timeZone));
    const { id } = await users[author].ok.post('/case-notes', {
      clientId: clients[client].id,
      body,
      submittedAt: clock.now(),
    });
    clock.setTime(toInstant(addDays(date, 1), '08:40', timeZone));
    if (review.approver) {
      await users[review.approver].ok.post(`/case-notes/${id}/approve`);
    } else if (review.returnReason) {
      await users.manager.ok.post(`/case-notes/${id}/reject`, {
        reason: review.returnReason,
      });
    }
  }
}
