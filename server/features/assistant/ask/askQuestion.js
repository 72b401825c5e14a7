import { setTimeout as sleep } from 'node:timers/promises';
import { answerQuestion } from './answerQuestion.js';
import { findSources, readIndexes } from './sources.js';

const READING_TIMEOUT_MS = 8000;
const MAX_AWAITED_PAGES = 3;
const POLL_INTERVAL_MS = 250;

const isBeingRead = source => source.textStatus === 'reading';

const isNearlyRead = source =>
  isBeingRead(source) && source.pendingPageCount <= MAX_AWAITED_PAGES;

/** Returns the current sources, after a short wait for any that are nearly read. */
async function waitForSources({ transact, signal }, clientId) {
  const deadline = performance.now() + READING_TIMEOUT_MS;
  const findCurrentSources = async () =>
    (await transact(context => findSources(context, clientId))).filter(
      source => source.isCurrent,
    );
  let sources = await findCurrentSources();
  while (sources.some(isNearlyRead) && performance.now() < deadline) {
    await sleep(POLL_INTERVAL_MS);
    signal.throwIfAborted();
    sources = await findCurrentSources();
  }
  return sources;
}

const listUnreadDocuments = sources =>
  sources
    .filter(source => isBeingRead(source) || source.textProblem)
    .map(({ id, textProblem }) => ({
      documentId: id,
      reason: textProblem ?? 'reading',
    }));

export async function askQuestion(context) {
  const { runtime, transact, signal, openModel, actor, body } = context;
  const { clientId, question, language = actor.language } = body;
  const client = await transact(({ store }) => store.clients.get(clientId));
  const sources = await waitForSources(context, clientId);
  const { passages, ...outcome } = await answerQuestion({
    question,
    language,
    clientName: client.displayName,
    readIndexes: () => readIndexes(context, sources),
    runTask: openModel(client),
  });
  // A model's answer may draw on passages that it didn't cite.
  const usedLocations =
    outcome.kind === 'answer' ? passages : outcome.citations;
  signal.throwIfAborted();
  return context.transactAndFinish(({ store }) =>
    store.aiQueries.insert({
      ...outcome,
      answer:
        outcome.answer ??
        runtime.getTranslator(language)(`assistant.replies.${outcome.kind}`),
      clientId,
      staffId: actor.id,
      question,
      language,
      sourceIds: [...new Set(usedLocations.map(each => each.documentId))],
      unreadDocuments: listUnreadDocuments(sources),
    }),
  );
}
