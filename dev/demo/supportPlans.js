// A goal's `progress` is its typical value at the start of the history and today.
// A behavior's `dailyChance` is its likelihood on a day at those two times.
export const supportPlans = {
  ana: {
    worker: 'dsp',
    visitHours: [9, 10, 11],
    mood: [2.9, 4.2],
    goals: [
      {
        outcome: 'Make her own lunch',
        instructions:
          'Lay out the picture recipe. Wait ten seconds before each prompt, and record the most help that she needed.',
        measure: 'prompting',
        target: 4,
        progress: [1.9, 4.4],
      },
      {
        outcome: 'Wash her hands before handling food',
        instructions:
          'Done means that she went to the sink without a reminder.',
        measure: 'done',
        target: 80,
        progress: [0.45, 0.95],
      },
      {
        outcome: 'Walk in the neighborhood',
        instructions: 'Let her choose the route. Bring her seizure card.',
        measure: 'minutes',
        target: 20,
        progress: [11, 24],
      },
    ],
    behaviors: [
      {
        name: 'Refusing care',
        instructions:
          'Step back, offer two choices, and try again in five minutes.',
        dailyChance: [0.5, 0.12],
        antecedent: 'The routine was rushed',
        intervention: 'A short break, then a choice of what to do first',
      },
    ],
  },
  marcus: {
    worker: 'dsp',
    visitHours: [13, 14, 15],
    mood: [3.1, 3.8],
    goals: [
      {
        outcome: 'Ask for things with his picture board',
        instructions:
          'Keep the tablet within reach. Count each request that he starts himself.',
        measure: 'count',
        target: 5,
        progress: [2, 6],
      },
      {
        outcome: 'Pay at the store',
        instructions:
          'Stand behind him in line, and let the cashier speak to him.',
        measure: 'prompting',
        target: 5,
        progress: [2.2, 3.9],
      },
    ],
    behaviors: [
      {
        name: 'Covering ears and shouting',
        instructions: 'Offer his headphones and move somewhere quiet.',
        dailyChance: [0.7, 0.3],
        antecedent: 'A loud announcement in the store',
        intervention: 'Headphones and five minutes outside',
      },
      {
        name: 'Hitting his own leg',
        instructions: 'Offer the squeeze ball. Do not hold his hands.',
        dailyChance: [0.25, 0.15],
        antecedent: 'Waiting in line',
        intervention: 'The squeeze ball',
      },
    ],
  },
  jose: {
    worker: 'spanishDsp',
    visitHours: [8, 9, 10, 11],
    mood: [4.1, 3.3],
    goals: [
      {
        outcome: 'Choose water or a sugar-free drink',
        instructions: 'Offer two drinks, and let him choose without comment.',
        measure: 'done',
        target: 90,
        progress: [0.6, 0.8],
      },
      {
        outcome: 'Ride the exercise bike',
        instructions: 'Put on his cumbia playlist. Stop if he feels dizzy.',
        measure: 'minutes',
        target: 15,
        progress: [16, 12],
      },
    ],
    behaviors: [
      {
        name: 'Staying in bed',
        instructions: 'Open the curtains and talk through the day.',
        dailyChance: [0.1, 0.35],
        antecedent: 'He slept badly',
        intervention: 'A call with his sister',
      },
    ],
  },
};
