import { joinText } from '../../../utils/joinText';

export const describeMissingDetails = (t, names) =>
  names.map(name => t(`admin.clients.details.${name}`)).join(', ');

export const describeClientDates = (t, format, { dob, dischargedOn }) =>
  joinText(
    dob && t('admin.clients.born', { date: format.toDate(dob) }),
    dischargedOn &&
      t('admin.clients.dischargedOn', { date: format.toDate(dischargedOn) }),
  );
