export const timesheetType = {
  name: 'timesheet',
  path: '/timesheets',
  reviewPermission: 'timesheet-approve',
};

export const TIMESHEET_ICON = 'timetable';

export const entryIcons = {
  shift: 'hand-heart-outline',
  group: 'account-group-outline',
  travel: 'car-outline',
  training: 'school-outline',
  leave: 'beach',
  other: 'clock-plus-outline',
};
