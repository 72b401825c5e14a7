import uniq from 'lodash/uniq';
import moment from 'moment-timezone';
import { useTranslation } from 'react-i18next';
import SearchableSelectField from '../components/SearchableSelectField';

const commonZoneKeys = {
  'America/New_York': 'eastern',
  'America/Chicago': 'central',
  'America/Denver': 'mountain',
  'America/Phoenix': 'arizona',
  'America/Los_Angeles': 'pacific',
  'America/Anchorage': 'alaska',
  'Pacific/Honolulu': 'hawaii',
  'America/Puerto_Rico': 'atlantic',
};
const zoneNames = uniq([...Object.keys(commonZoneKeys), ...moment.tz.names()]);

const TimeZoneField = props => {
  const { t } = useTranslation();
  const options = zoneNames.map(value => {
    const place = value.replace(/_/g, ' ');
    return value in commonZoneKeys
      ? {
          value,
          label: t(`admin.organization.zones.${commonZoneKeys[value]}`),
          detail: place,
        }
      : { value, label: place };
  });
  return <SearchableSelectField {...props} options={options} />;
};

export default TimeZoneField;
