// What case notes and incidents share: both are written about a client, with no
// shift to authorize them.
import { authorizeFieldWork } from '../shifts/authorizeFieldWork.js';

/**
 * Throws a 404 unless the client is on the caller's caseload today, or was on
 * `serviceDate`. A `createdAt` in the past marks a record from an outbox.
 */
export async function authorizeClientRecord(context, record) {
  const { clientId, serviceDate, createdAt } = record;
  if (!context.actor.clientIds.includes(clientId)) {
    await authorizeFieldWork(context, {
      clientId,
      date: serviceDate < context.today ? serviceDate : context.today,
      offline: createdAt < context.now,
    });
  }
}
