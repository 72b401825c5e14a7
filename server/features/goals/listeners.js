import { findObservations } from './observations.js';
import { writeObservations } from './pdf.js';

const toIds = records => records.map(record => record.id);

async function addPlansToFieldData(context, { fieldData }) {
  const { store, actor } = context;
  const activeItems = {
    where: { clientId: { in: toIds(fieldData.clients) }, active: true },
    sort: 'createdAt',
  };
  fieldData.goals = await store.goals.findAll(activeItems);
  fieldData.behaviors = await store.behaviors.findAll(activeItems);
  fieldData.observations = await findObservations(context, {
    or: [
      { shiftId: { in: toIds(fieldData.shifts) } },
      {
        staffId: actor.id,
        date: { gte: fieldData.from },
        clientId: { in: toIds(fieldData.clients) },
      },
    ],
  });
}

export const goalListeners = {
  'fieldData.reading': addPlansToFieldData,
  'serviceLog.presenting': async (context, { log }) => {
    log.observations = await findObservations(context, {
      shiftId: log.shiftId,
    });
  },
  'serviceLog.exporting': (context, { log, pdf }) =>
    writeObservations(pdf, log.observations),
  'serviceLog.transitioned': async ({ orgStore }, { record, action }) => {
    if (['void', 'submit'].includes(action)) {
      const voided = action === 'void';
      await orgStore.observations.updateWhere(
        { shiftId: record.shiftId, voided: !voided },
        { voided },
      );
    }
  },
};
