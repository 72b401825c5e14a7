import { isVisit } from './occurrences.js';

/** The pictures of a picture schedule, each with its Material Design icon. */
export const pictureIcons = {
  support: 'account-heart',
  group: 'account-group',
  wash: 'shower-head',
  meal: 'silverware-fork-knife',
  medicine: 'pill',
  chores: 'broom',
  shopping: 'cart',
  ride: 'bus',
  learning: 'book-open-page-variant',
  work: 'briefcase',
  exercise: 'walk',
  swimming: 'swim',
  doctor: 'stethoscope',
  family: 'home-heart',
  art: 'palette',
  music: 'music',
  rest: 'bed',
  activity: 'star',
};

/** Returns the chosen picture, or the usual one for the kind of occurrence. */
export function getPicture(occurrence) {
  if (occurrence.picture) {
    return occurrence.picture;
  }
  if (!isVisit(occurrence)) {
    return 'activity';
  }
  return occurrence.groupId ? 'group' : 'support';
}
