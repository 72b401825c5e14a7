import { getButton } from './actions.js';

/** On an import screen, picks a CSV file made of `lines`. */
export async function chooseRoster(page, lines) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (
    await fileChooser
  ).setFiles({
    name: 'roster.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  });
}
