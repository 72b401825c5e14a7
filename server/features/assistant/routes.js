import { adminPanelPermissions } from '../../../rules/permissions.js';
import {
  askRequestSchema,
  draftRequestSchema,
  generationQuerySchema,
  questionListQuerySchema,
  summaryRequestSchema,
  translationRequestSchema,
  wordingTranslationRequestSchema,
} from '../../../rules/schemas/assistant.js';
import { askQuestion } from './ask/askQuestion.js';
import { listQuestions, presentQuestion } from './ask/history.js';
import { generateDraft } from './compose/generateDraft.js';
import { checkModel } from './model/checkModel.js';
import { createModelRoute } from './model/createModelRoute.js';
import { summarizeProgress } from './summary/summarizeProgress.js';
import {
  translateRecord,
  translateWording,
} from './translation/translateRecord.js';

export const assistantRoutes = [
  createModelRoute({
    url: '/ai/ask',
    summary: "Answer a question from one client's documents and forms",
    body: askRequestSchema,
    audit: 'assistant.ask',
    table: 'aiQueries',
    handler: askQuestion,
    present: presentQuestion,
  }),
  {
    method: 'GET',
    url: '/ai/questions',
    summary: "List the caller's questions about a client, newest first",
    permission: 'assistant-use',
    query: questionListQuerySchema,
    handler: listQuestions,
  },
  createModelRoute({
    url: '/ai/draft',
    summary: 'Generate a record from a prompt, and save it as a draft',
    body: draftRequestSchema,
    audit: 'assistant.draft',
    handler: generateDraft,
  }),
  {
    method: 'GET',
    url: '/ai/generations',
    summary: "List the prompt and the details to check of the caller's draft",
    permission: 'assistant-use',
    query: generationQuerySchema,
    handler: ({ store, query }) => store.aiGenerations.list({ where: query }),
  },
  createModelRoute({
    url: '/ai/summary',
    summary: "Summarize a client's records, by default of the last 30 days",
    body: summaryRequestSchema,
    audit: 'assistant.summarize',
    receipt: false,
    handler: summarizeProgress,
  }),
  createModelRoute({
    url: '/ai/translate',
    summary: "Translate a record's text, without changing the record",
    body: translationRequestSchema,
    audit: 'assistant.translate',
    receipt: false,
    handler: translateRecord,
  }),
  createModelRoute({
    url: '/ai/translate-wording',
    summary: "Draft the translation of a form template's wording",
    body: wordingTranslationRequestSchema,
    audit: 'assistant.translateWording',
    receipt: false,
    handler: translateWording,
  }),
  {
    method: 'GET',
    url: '/ai/status',
    summary: 'Tell whether a model is set up',
    permission: 'assistant-use',
    handler: ({ parts }) => ({ hasModel: Boolean(parts.model) }),
  },
  createModelRoute({
    method: 'GET',
    url: '/ai/check',
    summary: 'Check whether the model answers',
    permission: adminPanelPermissions,
    handler: checkModel,
  }),
];
