import { useTranslation } from 'react-i18next';
import IconButton from '../../../components/common/IconButton';
import ListRow from '../../../components/common/ListRow';
import { useServices } from '../../../hooks/useServices';
import { useDeviceProfiles } from '../../lock/useDeviceProfiles';

/** The address is fixed while anyone is signed in, as their tokens would follow it. */
const ServerAddressRow = ({ onEdit }) => {
  const { t } = useTranslation();
  const { serverUrl } = useServices();
  const profiles = useDeviceProfiles();
  return (
    <ListRow
      title={serverUrl.replace('https://', '')}
      subtitle={t('auth.server.current')}
      action={
        profiles?.length === 0 && (
          <IconButton
            icon="pencil-outline"
            label={t('auth.server.change')}
            onPress={onEdit}
          />
        )
      }
    />
  );
};

export default ServerAddressRow;
