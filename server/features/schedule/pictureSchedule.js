// One client's day in large pictures and few words, in the client's language.
import { createRequire } from 'node:module';
import uniqBy from 'lodash/uniqBy.js';
import { getPicture, pictureIcons } from '../../../rules/pictures.js';
import { createPdfResponse } from '../../pdf/createPdf.js';
import { pdfColors } from '../../pdf/PdfWriter.js';
import { getLocale } from '../../translations.js';
import { findOccurrences } from './occurrences.js';

const require = createRequire(import.meta.url);
const ICON_PACKAGE = '@react-native-vector-icons/material-design-icons';

const CARD_HEIGHT = 104;
const CARD_GAP = 10;
const CARD_PADDING = 10;
const ICON_SIZE = 60;
const CHECKBOX_SIZE = 34;
const TILE_COLOR = '#EEF2FF';
const wordStyle = { size: 28, weight: 'bold', color: pdfColors.ink };
const detailStyle = { size: 17, weight: 'regular', color: pdfColors.quiet };

function toItem({ translate, format }, occurrence) {
  const { id, start, end, title } = occurrence;
  const picture = getPicture(occurrence);
  return {
    id,
    start,
    end,
    picture,
    word:
      (picture === 'activity' && title) ||
      translate(`scheduleTerms.pictures.${picture}`),
    time: format.toTime(start),
    staffNames: [occurrence, ...occurrence.coworkers].flatMap(
      ({ staffName }) => staffName?.split(' ')[0] ?? [],
    ),
  };
}

/** It names no other client and holds no note, so that a family may have it. */
export async function readPictureSchedule(context) {
  const { record: client, query } = context;
  const { translate, format } = getLocale(context, client.language);
  const occurrences = await findOccurrences(context, {
    from: query.date,
    to: query.date,
    clientIds: [client.id],
  });
  return {
    language: client.language,
    title: translate('scheduleTerms.myDay'),
    clientName: client.displayName,
    day: format.toLongDay(query.date),
    emptyText: translate('scheduleTerms.nothingPlanned'),
    items: uniqBy(occurrences, each => each.groupId ?? each.id).map(each =>
      toItem({ translate, format }, each),
    ),
  };
}

function drawPicture({ document }, picture, { x, y, size }) {
  const glyphs = require(`${ICON_PACKAGE}/glyphmaps/MaterialDesignIcons.json`);
  const inset = (size - ICON_SIZE) / 2;
  document.roundedRect(x, y, size, size, 14).fill(TILE_COLOR);
  document
    .font(require.resolve(`${ICON_PACKAGE}/fonts/MaterialDesignIcons.ttf`))
    .fontSize(ICON_SIZE)
    .fillColor(pdfColors.brand)
    .text(
      String.fromCodePoint(glyphs[pictureIcons[picture]]),
      x + inset,
      y + inset,
      {
        lineBreak: false,
      },
    );
}

function drawItem(pdf, { picture, word, time, staffNames }) {
  const { document, typesetter } = pdf;
  const { x, y, width } = pdf.reserveSpace(CARD_HEIGHT + CARD_GAP);
  const checkboxInset = (CARD_HEIGHT - CHECKBOX_SIZE) / 2;
  const checkboxX = x + width - CHECKBOX_SIZE - 2 * CARD_PADDING;
  const textX = x + CARD_HEIGHT + CARD_PADDING;
  const drawText = (text, style, offsetY) => {
    const [line] = typesetter.wrapText(text, style, checkboxX - textX);
    typesetter.drawLine(line, style, { x: textX, y: y + offsetY });
  };
  document.lineWidth(1.5);
  document.roundedRect(x, y, width, CARD_HEIGHT, 20).stroke(pdfColors.line);
  document
    .roundedRect(checkboxX, y + checkboxInset, CHECKBOX_SIZE, CHECKBOX_SIZE, 8)
    .stroke(pdfColors.quiet);
  drawPicture(pdf, picture, {
    x: x + CARD_PADDING,
    y: y + CARD_PADDING,
    size: CARD_HEIGHT - 2 * CARD_PADDING,
  });
  drawText(word, wordStyle, 16);
  drawText([time, ...staffNames].join(' · '), detailStyle, 58);
}

export async function exportPictureSchedule(context) {
  const { runtime, organization, query } = context;
  const schedule = await readPictureSchedule(context);
  const translate = runtime.getTranslator(schedule.language);
  return createPdfResponse(
    { organization, translate },
    {
      fileName: `picture-schedule-${query.date}.pdf`,
      title: `${schedule.title} · ${schedule.clientName}`,
      write(pdf) {
        pdf.addParagraph(schedule.day, detailStyle);
        schedule.items.forEach(item => drawItem(pdf, item));
        if (schedule.items.length === 0) {
          pdf.addParagraph(schedule.emptyText, wordStyle);
        }
      },
    },
  );
}
