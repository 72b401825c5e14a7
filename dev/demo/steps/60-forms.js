import { addDays, addMinutes, MINUTES_PER_DAY } from '../../../rules/time.js';
import { takeMail } from '../../../test/support/accounts.js';
import { followMailedLink } from '../../../test/support/forms.js';

const COUNTY_BOARD =
  'Franklin County Board of Developmental Disabilities, Columbus, OH';

export default async function seedForms({
  server,
  clock,
  users,
  clients,
  now,
  today,
}) {
  const { manager, dsp } = users;
  const { items: templates } = await manager.ok.get('/form-templates');

  const fillForm = (author, clientKey, templateName, values) =>
    author.ok.post('/forms', {
      clientId: clients[clientKey].id,
      templateId: templates.find(({ name }) => name === templateName).id,
      values,
    });

  async function draftWorkflow(
    clientKey,
    templateName,
    { values, countersigners = [], ...options },
  ) {
    const form = await fillForm(manager, clientKey, templateName, values);
    return manager.ok.post('/workflows', {
      name: templateName,
      formInstanceId: form.id,
      signers: [clients[clientKey].contacts[0], ...countersigners],
      ...options,
    });
  }

  async function sendWorkflow(daysAgo, ...draftArguments) {
    clock.setTime(addMinutes(now, -daysAgo * MINUTES_PER_DAY));
    const { id } = await draftWorkflow(...draftArguments);
    const { signers } = await manager.ok.post(`/workflows/${id}/send`);
    return signers[0];
  }

  async function openLink(signer) {
    const link = await followMailedLink(server, signer);
    clock.setTime(addMinutes(clock.now(), 47));
    await link.open();
    return link;
  }

  const denise = await sendWorkflow(345, 'marcus', 'Release of information', {
    values: {
      recipient: COUNTY_BOARD,
      purpose: 'The yearly review of his support plan',
    },
    expiresOn: addDays(today, 20),
  });
  await (
    await openLink(denise)
  ).sign({
    values: {
      supportPlans: true,
      serviceRecords: true,
      relationship: 'Sister and guardian',
    },
  });
  await takeMail(server, denise.email);

  const sean = await sendWorkflow(6, 'grace', 'Photo consent', {});
  await (
    await openLink(sean)
  ).decline('I would like to talk it over with Grace first.');

  const elena = await sendWorkflow(3, 'jose', 'Consent to services', {
    values: {
      services: 'Personal care and community support, up to 20 hours a week',
    },
    countersigners: [{ userId: manager.id, answersFields: false }],
    inOrder: true,
    expiresOn: addDays(today, 362),
  });
  await (
    await openLink(elena)
  ).sign({
    values: {
      emergencyCare: true,
      transport: true,
      relationship: 'Hermana y tutora',
    },
  });

  // Her mail stays in the dev panel's inbox, to try the signer's page with.
  await sendWorkflow(1, 'ana', 'Photo consent', {
    expiresOn: addDays(today, 364),
  });

  clock.reset();
  await draftWorkflow('linh', 'Emergency contacts', {});
  await fillForm(dsp, 'marcus', 'Emergency contacts', {
    doctor: 'Dr. Patel, 614-555-0117',
  });
}
