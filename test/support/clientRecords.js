// Each helper takes an agency, and acts as its `dsp` or `manager` for its `client`.
import { getMinutesAgo } from './visits.js';

export const createDraftNote = (agency, values) =>
  agency.dsp.ok.post('/case-notes', {
    clientId: agency.client.id,
    body: 'Ana asked to try a new recipe.',
    ...values,
  });

export const createSubmittedNote = (agency, values) =>
  createDraftNote(agency, { submittedAt: getMinutesAgo(agency, 0), ...values });

export const createDraftIncident = (agency, values) =>
  agency.dsp.ok.post('/incidents', {
    clientId: agency.client.id,
    type: 'fall',
    severity: 'medium',
    occurredAt: getMinutesAgo(agency, 0),
    narrative: 'Ana slipped by the sink.',
    ...values,
  });

export const createSubmittedIncident = (agency, values) =>
  createDraftIncident(agency, {
    submittedAt: getMinutesAgo(agency, 0),
    ...values,
  });

export const createGoal = (agency, values) =>
  agency.manager.ok.post('/goals', {
    clientId: agency.client.id,
    outcome: 'Make her own lunch',
    measure: 'done',
    target: 80,
    ...values,
  });

export const createBehavior = (agency, values) =>
  agency.manager.ok.post('/behaviors', {
    clientId: agency.client.id,
    name: 'Shouting',
    ...values,
  });

export const createObservation = (agency, values) =>
  agency.dsp.ok.post('/observations', {
    clientId: agency.client.id,
    ...values,
  });
