import {
  createMutationHook,
  createPagedQueryHook,
  createQueryHook,
} from './createHooks';

export const useAssistantStatusQuery = createQueryHook(
  'assistantStatus',
  () => ({ url: '/ai/status' }),
  { isSaved: true },
);

export const useQuestionPages = createPagedQueryHook('questions', clientId => ({
  url: '/ai/questions',
  params: { clientId, limit: 20 },
}));

export const useGenerationsQuery = createQueryHook('generations', recordId => ({
  url: '/ai/generations',
  params: { recordId },
}));

export const useSaveSummary = createMutationHook('saveSummary', note => ({
  method: 'POST',
  url: '/case-notes',
  data: { ...note, type: 'progress_summary', aiGenerated: true },
}));
