import uniqWith from 'lodash/uniqWith.js';
import isEqual from 'lodash/isEqual.js';
import * as z from 'zod';
import { detectLanguage, getEnglishName } from '../model/languages.js';
import { findQuote } from '../quotes.js';
import { parseQuestion } from '../search/parseQuestion.js';
import {
  quoteClosestPassages,
  selectModelPassages,
} from '../search/passages.js';
import { searchPages } from '../search/searchPages.js';
import { findUnsupportedDetails } from '../details/findUnsupportedDetails.js';

const MAX_CITATION_COUNT = 5;
const LANGUAGE_SAMPLE_LENGTH = 400;

const NOT_FOUND = { kind: 'not_found', citations: [] };

const searchTermsTask = {
  name: 'search_terms',
  instructions: `Don't answer the question. List up to 12 words that a page which answers it would probably contain, in each of documentLanguages. Include clinical and formal terms for everyday ones.`,
  schema: z.object({ terms: z.array(z.string()) }),
  maxTokens: 400,
};

const answerTask = {
  name: 'answer',
  instructions: `Answer the question in a few sentences, from the passages alone.
Support each claim with a citation: a passage's documentId and page, and a sentence copied exactly from its text, in its own language.
A form whose signatureStatus is other than signed gives no consent.
If passages disagree, say so, with their dates. If they don't answer the question, give an empty answer and no citations.`,
  schema: z.object({
    citations: z.array(
      z.object({
        documentId: z.string(),
        page: z.number().nullable(),
        quote: z.string(),
      }),
    ),
    answer: z.string(),
  }),
  maxTokens: 800,
  getProse: reply => reply.answer,
};

const languagesByIndex = new WeakMap();

async function listSourceLanguages(readIndexes) {
  const languages = new Set();
  for await (const { index } of readIndexes()) {
    const page = index.pages.find(({ text }) => text);
    if (page && !languagesByIndex.has(index)) {
      languagesByIndex.set(
        index,
        detectLanguage(page.text.slice(0, LANGUAGE_SAMPLE_LENGTH)),
      );
    }
    languages.add(languagesByIndex.get(index));
  }
  return [...languages].filter(Boolean);
}

async function suggestSearchTerms({ runTask, readIndexes, question }) {
  const documentLanguages = (await listSourceLanguages(readIndexes)).map(
    getEnglishName,
  );
  if (documentLanguages.length === 0) {
    return [];
  }
  const { terms } = await runTask({
    ...searchTermsTask,
    data: { question, documentLanguages },
  });
  return terms;
}

/** Keeps the citations whose quote stands on a page that the model was given. */
function verifyCitations(citations, passages) {
  const verified = citations.flatMap(({ documentId, page, quote }) => {
    const passage = passages.find(
      each => each.documentId === documentId && each.page === page,
    );
    const exactQuote = passage && findQuote(passage.pageText, quote);
    return exactQuote ? [{ documentId, page, quote: exactQuote }] : [];
  });
  return uniqWith(verified, isEqual).slice(0, MAX_CITATION_COUNT);
}

/** If the passages overflow the model's context, it gets the better half. */
async function requestAnswer(inquiry, passages) {
  const { runTask, question, language } = inquiry;
  try {
    return await runTask({
      ...answerTask,
      language,
      data: {
        passages: passages.map(({ pageText, ...passage }) => passage),
        question,
      },
    });
  } catch (error) {
    if (error.code !== 'overflow' || passages.length === 1) {
      throw error;
    }
    return requestAnswer(
      inquiry,
      passages.slice(0, Math.ceil(passages.length / 2)),
    );
  }
}

async function answerWithModel(inquiry, passages) {
  const reply = await requestAnswer(inquiry, passages);
  const answer = reply.answer.trim();
  const citations = verifyCitations(reply.citations, passages);
  if (!answer || citations.length === 0) {
    return NOT_FOUND;
  }
  const citedPassages = passages.filter(({ documentId, page }) =>
    citations.some(
      each => each.documentId === documentId && each.page === page,
    ),
  );
  const unsupportedDetails = findUnsupportedDetails(answer, [
    inquiry.clientName,
    inquiry.question,
    citedPassages.map(({ pageText, date }) => [pageText, date]),
  ]);
  return { kind: 'answer', answer, citations, unsupportedDetails };
}

function answerWithPassages(results) {
  const citations = quoteClosestPassages(results);
  return citations.length > 0 ? { kind: 'passages', citations } : NOT_FOUND;
}

/**
 * Answers `{ question, language, clientName, readIndexes, runTask }`, where
 * `runTask` is null with no model. Returns `{ kind, citations, passages }`. The
 * `kind` `answer` also has `answer` and `unsupportedDetails`.
 */
export async function answerQuestion(inquiry) {
  const { question, clientName, readIndexes, runTask } = inquiry;
  const terms = runTask ? await suggestSearchTerms(inquiry) : [];
  const results = await searchPages(
    readIndexes,
    parseQuestion([question, ...terms], clientName),
  );
  const passages = selectModelPassages(results, question);
  const outcome =
    runTask && passages.length > 0
      ? await answerWithModel(inquiry, passages)
      : answerWithPassages(results);
  return { ...outcome, passages };
}
