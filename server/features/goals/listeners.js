import { isCancelled } from '../../../rules/shiftReview.js';
import { areObservationsVoided, findObservations } from './observations.js';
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

async function updateVoidedFlags(context, shiftId) {
  const { orgStore } = context;
  const shift = await orgStore.shifts.get(shiftId);
  const voided = await areObservationsVoided(context, shift);
  await orgStore.observations.updateWhere(
    { shiftId, voided: !voided },
    { voided },
  );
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
  'serviceLog.transitioned': async (context, { record, action }) => {
    if (['void', 'submit'].includes(action)) {
      await updateVoidedFlags(context, record.shiftId);
    }
  },
  'shift.changed': async (context, { shift, previous }) => {
    if (previous && isCancelled(shift) !== isCancelled(previous)) {
      await updateVoidedFlags(context, shift.id);
    }
  },
};
