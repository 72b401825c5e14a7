import { lazy } from 'react';
import enTerms from '../../../rules/locales/en/assistantTerms.json';
import esTerms from '../../../rules/locales/es/assistantTerms.json';
import { lazyWithPreload } from '../../navigation/preloadedComponents';
import en from './locales/en.json';
import es from './locales/es.json';

const CitedQuoteBanner = lazyWithPreload(
  () => import('./citations/CitedQuoteBanner'),
);
const AskTab = lazyWithPreload(() => import('./ask/AskTab'));
const ComposeButton = lazyWithPreload(() => import('./compose/ComposeButton'));
const ComposeScreen = lazyWithPreload(() => import('./compose/ComposeScreen'));
const FormTool = lazyWithPreload(() => import('./compose/FormTool'));
const RegenerateTool = lazyWithPreload(
  () => import('./compose/RegenerateTool'),
);
const ServiceLogTool = lazyWithPreload(
  () => import('./compose/ServiceLogTool'),
);
const SummaryTab = lazyWithPreload(() => import('./summary/SummaryTab'));
const TranslateTool = lazyWithPreload(
  () => import('./translation/TranslateTool'),
);

const permission = 'assistant-use';

export default {
  messages: {
    en: { ...en, assistantTerms: enTerms },
    es: { ...es, assistantTerms: esTerms },
  },
  slots: {
    screens: [
      {
        name: 'Compose',
        path: 'compose',
        permission,
        component: ComposeScreen,
      },
    ],
    'client.tabs': [
      {
        name: 'ask',
        labelKey: 'assistant.ask.title',
        order: 50,
        scrolls: false,
        permission,
        component: AskTab,
      },
      {
        name: 'summary',
        labelKey: 'assistant.summary.title',
        order: 60,
        permission,
        component: SummaryTab,
      },
    ],
    'record.composeTool': [{ permission, component: ComposeButton }],
    'record.textTool': [
      { order: 10, permission, component: RegenerateTool },
      { order: 20, permission, component: TranslateTool },
    ],
    'serviceLog.editorTool': [{ permission, component: ServiceLogTool }],
    'form.editorTool': [{ permission, component: FormTool }],
    'template.translationTool': [
      {
        permission,
        component: lazy(() => import('./translation/TemplateTranslationTool')),
      },
    ],
    'screen.banner': [{ order: 90, permission, component: CitedQuoteBanner }],
    'admin.dashboard': [
      {
        order: 90,
        permission,
        component: lazy(() => import('./ModelStatusCard')),
      },
    ],
  },
};
