import * as z from 'zod';
import { limits } from '../../../../rules/limits.js';

// A refinement isn't sent in the JSON schema, where servers handle lengths badly.
export const draftTextSchema = z
  .string()
  .trim()
  .refine(text => text.length <= limits.narrativeLength);

/** Has the model write `subject` as one piece of prose. */
export async function writeNarrative(runTask, subject) {
  const { text } = await runTask({
    name: 'narrative',
    instructions: `Write ${subject}, from the staff member's prompt and the other data. Be factual and respectful, and use the past tense and plain text. Leave out whatever the data doesn't say.`,
    schema: z.object({ text: draftTextSchema.refine(Boolean) }),
    getProse: reply => reply.text,
  });
  return text;
}
