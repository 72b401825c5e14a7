// An import's transaction shows nothing until it commits, so its progress is kept
// in the memory of the server that runs it.
const progressBySessionId = new Map();

export const readProgress = ({ actor }) =>
  progressBySessionId.get(actor.sessionId) ?? { step: null };

/** Runs `work(reportProgress)`, which reports `{ step, doneCount, rowCount }`. */
export async function trackProgress({ sessionId }, work) {
  try {
    return await work(progress => progressBySessionId.set(sessionId, progress));
  } finally {
    progressBySessionId.delete(sessionId);
  }
}
