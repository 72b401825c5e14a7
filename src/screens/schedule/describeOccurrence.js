import { joinClientNames } from '../../../rules/occurrences';
import { getPicture, pictureIcons } from '../../../rules/pictures';
import { joinText } from '../../utils/joinText';

export const statusAppearances = {
  upcoming: { tone: 'brand', icon: 'clock-outline' },
  late: { tone: 'caution', icon: 'clock-alert-outline' },
  running: { tone: 'notice', icon: 'record-circle-outline' },
  done: { tone: 'good', icon: 'check-circle-outline' },
  missed: { tone: 'bad', icon: 'alert-circle-outline' },
  cancelled: { tone: 'neutral', icon: 'cancel' },
};

export const coverAppearance = {
  tone: 'caution',
  icon: 'account-alert-outline',
};

export const getOccurrenceTitle = occurrence =>
  occurrence.title ?? joinClientNames(occurrence);

export const getOccurrenceIcon = occurrence =>
  pictureIcons[getPicture(occurrence)];

/** Returns what the title leaves out. `userId` isn't told their own name. */
export const getOccurrenceDetail = (occurrence, userId) =>
  joinText(
    occurrence.staffId !== userId && occurrence.staffName,
    occurrence.title && joinClientNames(occurrence),
    occurrence.serviceName,
  );
