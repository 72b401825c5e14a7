import keyBy from 'lodash/keyBy.js';
import pick from 'lodash/pick.js';
import { findSources } from './sources.js';

/** An answer is withheld once the caller may no longer read one of its sources. */
function describeQuestion(
  { translate },
  { sourceIds, ...question },
  sourcesById,
) {
  const describeLocations = locations =>
    locations
      .filter(({ documentId }) => documentId in sourcesById)
      .map(location => ({
        ...location,
        ...pick(
          sourcesById[location.documentId],
          'type',
          'title',
          'date',
          'isCurrent',
          'signatureStatus',
        ),
      }));
  const described = {
    ...question,
    citations: describeLocations(question.citations),
    unreadDocuments: describeLocations(question.unreadDocuments),
  };
  if (sourceIds.every(id => id in sourcesById)) {
    return described;
  }
  return {
    ...described,
    kind: 'withheld',
    answer: translate('assistant.replies.withheld'),
    citations: [],
    unsupportedDetails: [],
  };
}

async function describeQuestions(context, clientId, questions) {
  const sourcesById = keyBy(await findSources(context, clientId), 'id');
  return questions.map(question =>
    describeQuestion(context, question, sourcesById),
  );
}

export async function presentQuestion(context, question) {
  const [described] = await describeQuestions(context, question.clientId, [
    question,
  ]);
  return described;
}

export async function listQuestions(context) {
  const { store, query } = context;
  const { clientId } = query;
  await store.clients.get(clientId, { fields: [] });
  const page = await store.aiQueries.list({
    ...query,
    where: { clientId },
    direction: 'desc',
  });
  return {
    ...page,
    items: await describeQuestions(context, clientId, page.items),
  };
}
