export const activityIcons = {
  personal_care: 'shower-head',
  meal: 'silverware-fork-knife',
  medication: 'pill',
  household: 'washing-machine',
  community: 'storefront-outline',
  transport: 'bus',
  skills: 'school-outline',
  exercise: 'walk',
  social: 'account-group-outline',
  other: 'dots-horizontal',
};
