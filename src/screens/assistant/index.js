import { lazy } from 'react';
import enTerms from '../../../rules/locales/en/assistantTerms.json';
import esTerms from '../../../rules/locales/es/assistantTerms.json';
import AskTab from './ask/AskTab';
import CitedQuoteBanner from './citations/CitedQuoteBanner';
import ComposeButton from './compose/ComposeButton';
import ComposeScreen from './compose/ComposeScreen';
import FormTool from './compose/FormTool';
import RegenerateTool from './compose/RegenerateTool';
import ServiceLogTool from './compose/ServiceLogTool';
import en from './locales/en.json';
import es from './locales/es.json';
import SummaryTab from './summary/SummaryTab';
import TranslateTool from './translation/TranslateTool';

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
