// Replaces only the model. The server's search and checks run on its replies.
import { buildIndex } from '../server/features/assistant/search/buildIndex.js';
import { parseQuestion } from '../server/features/assistant/search/parseQuestion.js';
import { quoteClosestPassages } from '../server/features/assistant/search/passages.js';
import { searchPages } from '../server/features/assistant/search/searchPages.js';
import { splitText } from '../server/features/assistant/model/splitText.js';

const SUMMARY_STATEMENT_COUNT = 3;
const SUMMARY_QUOTE_BYTES = 160;

const cannedTexts = {
  English: {
    writeNarrative: name =>
      `${name} was in good spirits during the visit. ${name} took part in the planned activities with verbal prompts, and chose what to do next. No health or safety concerns were observed.`,
    writeIncident: name =>
      `${name} slipped and fell while staff were present. Staff checked for injuries and helped ${name} to a chair.`,
    writeAnswer: name => `${name} enjoys cooking and music.`,
    answerLead: 'The documents have this to say about it:',
    summaryLead: 'The staff wrote this in the record of that day:',
    translation: 'This is the sample text that stands in for the translation.',
  },
  Spanish: {
    writeNarrative: name =>
      `${name} estuvo de buen ánimo durante la visita. Participó en las actividades previstas con indicaciones verbales y eligió qué hacer después. No se observaron problemas de salud ni de seguridad.`,
    writeIncident: name =>
      `${name} se resbaló y se cayó en presencia del personal. El personal comprobó si había lesiones y le ayudó a sentarse.`,
    writeAnswer: name => `A ${name} le gustan la cocina y la música.`,
    answerLead: 'Los documentos dicen lo siguiente al respecto:',
    summaryLead: 'El personal escribió esto en el registro de ese día:',
    translation: 'Este es el texto de muestra que sustituye a la traducción.',
  },
};

async function quoteBestPassage({ question, passages }, texts) {
  const sources = passages.map((passage, id) => ({
    source: { id },
    index: buildIndex([passage.text]),
  }));
  const results = await searchPages(() => sources, parseQuestion([question]));
  const [best] = quoteClosestPassages(results);
  if (!best) {
    return { answer: '', citations: [] };
  }
  const { documentId, page } = passages[best.documentId];
  return {
    answer: `${texts.answerLead} «${best.quote}»`,
    citations: [{ documentId, page, quote: best.quote }],
  };
}

const replyBuilders = {
  check: () => ({ ok: true }),
  search_terms: () => ({ terms: [] }),
  answer: quoteBestPassage,
  narrative: ({ clientFirstName }, texts) => ({
    text: texts.writeNarrative(clientFirstName),
  }),
  incident: ({ clientFirstName }, texts) => ({
    narrative: texts.writeIncident(clientFirstName),
    type: 'fall',
    severity: null,
    date: null,
    time: null,
    location: '',
    peopleInvolved: '',
    followUp: '',
  }),
  form: ({ fields, clientFirstName }, texts) => {
    const filledField = fields.findLast(field => field.type === 'text');
    return Object.fromEntries(
      fields.map(field => [
        field.key,
        field === filledField ? texts.writeAnswer(clientFirstName) : null,
      ]),
    );
  },
  summary: ({ records }, texts) => ({
    statements: records
      .slice(0, SUMMARY_STATEMENT_COUNT)
      .map(({ number, text }) => {
        const quote = splitText(text, SUMMARY_QUOTE_BYTES)[0].trim();
        return {
          recordNumber: number,
          quote,
          text: `${texts.summaryLead} «${quote}»`,
        };
      }),
  }),
  translation: (data, texts) => ({
    translations: data.texts.map(() => texts.translation),
  }),
};

/** Returns a `model` part that writes Spanish when asked to, and English otherwise. */
export const createModelStandIn = () => ({
  name: 'Development stand-in',

  async complete({ messages: [system, user], schemaName }) {
    const texts = system.content.includes('Write in Spanish')
      ? cannedTexts.Spanish
      : cannedTexts.English;
    return JSON.stringify(
      await replyBuilders[schemaName](JSON.parse(user.content), texts),
    );
  },
});
