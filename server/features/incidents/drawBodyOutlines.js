import {
  BODY_HEIGHT,
  BODY_OUTLINE_PATH,
  BODY_WIDTH,
  bodySides,
  getInjuryMarkers,
} from '../../../rules/bodyOutline.js';
import { pdfColors, pdfStyles } from '../../pdf/PdfWriter.js';

const SCALE = 0.36;
const FIGURE_WIDTH = BODY_WIDTH * SCALE;
const FIGURE_HEIGHT = BODY_HEIGHT * SCALE;
const FIGURE_GAP = 30;
const CAPTION_HEIGHT = 22;
const MARKER_RADIUS = 6;
const MARKER_COLOR = '#B91C1C';
const markerStyle = { size: 7, weight: 'bold', color: '#FFFFFF' };

function drawMarker({ document, typesetter }, label, x, y) {
  const width = typesetter.measureText(label, markerStyle) + MARKER_RADIUS + 2;
  document
    .roundedRect(
      x - width / 2,
      y - MARKER_RADIUS,
      width,
      MARKER_RADIUS * 2,
      MARKER_RADIUS,
    )
    .fill(MARKER_COLOR);
  typesetter.drawLine(label, markerStyle, {
    x,
    y: y - MARKER_RADIUS + 1,
    align: 'center',
  });
}

/** Draws the front and the back of the figure, with `injuries` numbered on them. */
export function drawBodyOutlines(pdf, injuries) {
  const { x: left, y } = pdf.reserveSpace(FIGURE_HEIGHT + CAPTION_HEIGHT);
  bodySides.forEach((side, index) => {
    const x = left + index * (FIGURE_WIDTH + FIGURE_GAP);
    pdf.document
      .save()
      .translate(x, y)
      .scale(SCALE)
      .path(BODY_OUTLINE_PATH)
      .lineWidth(2)
      .stroke(pdfColors.quiet)
      .restore();
    for (const marker of getInjuryMarkers(injuries, side)) {
      drawMarker(pdf, marker.label, x + marker.x * SCALE, y + marker.y * SCALE);
    }
    pdf.typesetter.drawLine(
      pdf.translate(`incidentTerms.sides.${side}`),
      pdfStyles.small,
      { x, y: y + FIGURE_HEIGHT + 2, width: FIGURE_WIDTH, align: 'center' },
    );
  });
}
