const questions = [
  ['dsp', 'ana', 'What seizure meds does Ana take?'],
  ['manager', 'ana', 'When should staff call 911?'],
  ['spanishDsp', 'jose', '¿Qué hago si la glucosa está por debajo de 70?'],
];

export default async function seedQuestions({ users, clients }) {
  for (const [userKey, clientKey, question] of questions) {
    await users[userKey].ok.post('/ai/ask', {
      clientId: clients[clientKey].id,
      question,
    });
  }
}
