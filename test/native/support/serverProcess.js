// The real routes over the in-memory store. The React Native preset can't load
// the server, so it runs in this child process, which takes commands by IPC.
import { demoLogins } from '../../../dev/demo/logins.js';
import { seedDemoAgency } from '../../../dev/demo/seedDemoAgency.js';
import {
  buildAdminExamples,
  buildEntryExamples,
  buildFieldExamples,
  buildManagerExamples,
} from '../../browser/support/screenExamples.js';
import { addClient, createAgency, HOME_ADDRESS } from '../../support/agency.js';
import { createBehavior } from '../../support/clientRecords.js';
import { installTestClock } from '../../support/clock.js';
import { createForm, drawOnPad, sendWorkflow } from '../../support/forms.js';
import { startTestServer } from '../../support/startTestServer.js';
import {
  createDraftLog,
  createSubmittedLog,
  scheduleVisit,
  startShift,
} from '../../support/visits.js';

installTestClock();

const server = await startTestServer({ store: 'memory' });
let agency;

// Every command but `seedDemo` and `createAgency` acts on the latest agency.
const commands = {
  async seedDemo() {
    await seedDemoAgency(server);
    const { demo } = server;
    const examples = {
      entry: await buildEntryExamples(demo),
      dsp: await buildFieldExamples(demo),
      manager: await buildManagerExamples(demo),
      admin: await buildAdminExamples(demo),
    };
    return { serverUrl: server.url, logins: demoLogins, examples };
  },
  async createAgency() {
    agency = await createAgency(server);
    return {
      serverUrl: server.url,
      dsp: agency.dsp,
      manager: agency.manager,
      client: agency.client,
      address: HOME_ADDRESS,
    };
  },
  addClient: () => addClient(agency.admin, [agency.dsp]),
  createBehavior: values => createBehavior(agency, values),
  updateRecord: ({ path, ...changes }) => agency.admin.ok.patch(path, changes),
  createLog: shiftId => agency.dsp.ok.post('/service-logs', { shiftId }),
  createDraftLog: () => createDraftLog(agency),
  createSubmittedLog: () => createSubmittedLog(agency),
  scheduleVisit: values => scheduleVisit(agency, values),
  startShift: values => startShift(agency, values),
  async startGroup(values) {
    const { id: clientId } = await addClient(agency.admin, [
      agency.dsp,
      agency.manager,
    ]);
    await scheduleVisit(agency, { clientIds: [agency.client.id, clientId] });
    const { occurrences } = await agency.dsp.ok.get('/field-data');
    const { assignmentId, occurrenceStart, groupId } = occurrences[0];
    const groupValues = { ...values, assignmentId, occurrenceStart, groupId };
    return [
      await startShift(agency, groupValues),
      await startShift(agency, { ...groupValues, clientId }),
    ];
  },
  async sendForm(fields) {
    const form = await createForm(agency, { fields, translations: {} });
    await sendWorkflow(agency, { formInstanceId: form.id });
    return { manager: agency.manager, image: await drawOnPad() };
  },
  listItems: async path => (await agency.manager.ok.get(path)).items,
};

process.on('disconnect', () => process.exit());
process.on('message', ({ id, name, argument }) =>
  commands[name](argument).then(
    result => process.send({ id, result }),
    error => process.send({ id, errorMessage: error.message }),
  ),
);
