import { addMinutes, MINUTES_PER_DAY } from '../../../rules/time.js';
import { createPdf } from '../../../server/pdf/createPdf.js';
import { buildUpload } from '../../../test/support/documents.js';
import { documentTexts } from '../documentTexts.js';

// The key in `documentTexts`, client, title, age in days, and later changes.
const uploads = [
  ['anaEarlierPlan', 'ana', 'Previous support plan', 340, { replaced: true }],
  ['anaGuardianship', 'ana', 'Guardianship order', 300, { restricted: true }],
  ['marcusBehaviorPlan', 'marcus', 'Behavior support plan', 95],
  ['linhMealtimePlan', 'linh', 'Mealtime plan', 60],
  ['joseDiabetesPlan', 'jose', 'Plan de diabetes', 52],
  ['anaSupportPlan', 'ana', 'Individual support plan', 41],
];

function buildDocument({ server, timeZone }, client, title, pages) {
  const context = {
    organization: { name: 'Maple Street Supports', timezone: timeZone },
    translate: server.runtime.getTranslator('en'),
  };
  return createPdf(context, {
    title,
    subtitle: client.displayName,
    write(pdf) {
      pages.forEach((sections, index) => {
        if (index > 0) {
          pdf.addPage();
        }
        for (const [heading, text] of Object.entries(sections)) {
          pdf.addHeading(heading);
          pdf.addParagraph(text);
        }
      });
    },
  });
}

export default async function seedDocuments(demo) {
  const { users, clients, clock, now } = demo;
  for (const [textKey, clientKey, title, ageDays, changes] of uploads) {
    const client = clients[clientKey];
    const bytes = await buildDocument(
      demo,
      client,
      title,
      documentTexts[textKey],
    );
    clock.setTime(addMinutes(now, -ageDays * MINUTES_PER_DAY));
    const { id } = await users.manager.ok.post(
      `/clients/${client.id}/documents`,
      buildUpload(bytes, `${title}.pdf`),
    );
    if (changes) {
      await users.manager.ok.patch(`/documents/${id}`, changes);
    }
  }
}
