// A question set becomes cases of `{ group, question, sources, expected }`.
// `sources` are `{ source, index }`. `expected` is `{ documentId, pages, phrase }`,
// or null if the right reply is "Not found in documents".
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileTypeFromBuffer } from 'file-type';
import * as z from 'zod';
import { StartupError } from '../../../settings.js';
import { runExtractionTask } from '../../documents/extraction/processPool.js';
import { PDF_TYPE } from '../../documents/fileTypes.js';
import { buildIndex } from '../search/buildIndex.js';

const fileQuestionsSchema = z.array(
  z.object({
    file: z.string(),
    question: z.string(),
    pages: z.array(z.number()),
    expect: z.string().nullish(),
  }),
);

const squadQuestionSchema = z.object({
  question: z.string(),
  answers: z.array(z.object({ text: z.string() })),
});

const squadSchema = z.object({
  data: z.array(
    z.object({
      title: z.string(),
      paragraphs: z.array(
        z.object({ context: z.string(), qas: z.array(squadQuestionSchema) }),
      ),
    }),
  ),
});

const createSource = (id, pageTexts) => ({
  source: { id },
  index: buildIndex(pageTexts),
});

async function readPageTexts(filePath) {
  async function runTask(name, input) {
    const result = await runExtractionTask(name, input);
    if (result.problem) {
      throw new StartupError(`${filePath} can't be read: ${result.problem}`);
    }
    return result;
  }

  let bytes = await readFile(filePath);
  const mimeType = (await fileTypeFromBuffer(bytes))?.mime;
  if (mimeType !== PDF_TYPE) {
    bytes = (await runTask('convertImage', { bytes, mimeType })).rendition;
  }
  const { pages } = await runTask('extractPages', { bytes });
  const texts = [];
  for (const [index, page] of pages.entries()) {
    const input = { bytes, pageNumber: index + 1, layerText: page.text };
    const { text } =
      page.status === 'pending' ? await runTask('recognizePage', input) : page;
    texts.push(text);
  }
  return texts;
}

/** `file` is relative to the questions' `directory`, or to its parent. */
function locateFile(directory, file) {
  const filePath = ['.', '..']
    .map(base => path.resolve(directory, base, file))
    .find(existsSync);
  if (!filePath) {
    throw new StartupError(`${file} is in neither ${directory} nor its parent`);
  }
  return filePath;
}

/** Each question is asked of its own file alone. */
async function buildFileCases(questions, directory) {
  const sourcesByFile = new Map();
  for (const file of new Set(questions.map(question => question.file))) {
    sourcesByFile.set(
      file,
      createSource(file, await readPageTexts(locateFile(directory, file))),
    );
  }
  return questions.map(({ file, question, pages, expect: phrase }) => ({
    group: pages.length > 0 ? 'answerable' : 'unanswerable',
    question,
    sources: [sourcesByFile.get(file)],
    expected: pages.length > 0 ? { documentId: file, pages, phrase } : null,
  }));
}

/**
 * An article is a document, and a paragraph a page. Each answerable question is
 * asked of all the articles, and again with its own left out.
 */
function buildSquadCases(articles) {
  const sources = articles.map(({ title, paragraphs }) =>
    createSource(
      title,
      paragraphs.map(paragraph => paragraph.context),
    ),
  );
  function buildCases({ question, answers: [answer] }, documentId, page) {
    if (!answer) {
      return [{ group: 'unanswerable', question, sources, expected: null }];
    }
    const otherSources = sources.filter(
      ({ source }) => source.id !== documentId,
    );
    const expected = { documentId, pages: [page], phrase: answer.text };
    return [
      { group: 'answerable', question, sources, expected },
      {
        group: 'articleLeftOut',
        question,
        sources: otherSources,
        expected: null,
      },
    ];
  }
  return articles.flatMap(({ title, paragraphs }) =>
    paragraphs.flatMap(({ qas }, index) =>
      qas.flatMap(each => buildCases(each, title, index + 1)),
    ),
  );
}

/** Reads a JSON file of questions on files, or one in SQuAD's format. */
export async function loadQuestionSet(filePath) {
  const content = JSON.parse(await readFile(filePath, 'utf8'));
  const isFileList = Array.isArray(content);
  const { data, error } = (
    isFileList ? fileQuestionsSchema : squadSchema
  ).safeParse(content);
  if (error) {
    throw new StartupError(
      `${filePath} is not a question set:\n${z.prettifyError(error)}`,
    );
  }
  return isFileList
    ? buildFileCases(data, path.dirname(filePath))
    : buildSquadCases(data.data);
}
