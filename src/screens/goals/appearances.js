export const goalAppearance = { icon: 'bullseye-arrow', tone: 'brand' };
export const behaviorAppearance = { icon: 'pulse', tone: 'caution' };

export const moodAppearances = {
  1: { icon: 'emoticon-cry-outline', tone: 'bad' },
  2: { icon: 'emoticon-sad-outline', tone: 'caution' },
  3: { icon: 'emoticon-neutral-outline', tone: 'neutral' },
  4: { icon: 'emoticon-happy-outline', tone: 'notice' },
  5: { icon: 'emoticon-excited-outline', tone: 'good' },
};

export const getObservationAppearance = ({ kind, value }) =>
  ({
    goal: goalAppearance,
    behavior: behaviorAppearance,
    mood: moodAppearances[value],
  })[kind];
