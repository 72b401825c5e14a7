/** Joins the parts that are present with a middle dot. */
export const joinText = (...parts) => parts.filter(Boolean).join(' · ');

export const joinLines = (...lines) => lines.filter(Boolean).join('\n');
