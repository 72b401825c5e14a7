import { useTranslation } from 'react-i18next';
import { listMissingDetails } from '../../../../rules/clientDetails';
import Banner from '../../../components/common/Banner';
import { describeMissingDetails } from './describeClient';

const MissingDetailsBanner = ({ client, children }) => {
  const { t } = useTranslation();
  const missingDetails = listMissingDetails(client);
  if (client.dischargedOn || missingDetails.length === 0) {
    return null;
  }
  return (
    <Banner
      tone="caution"
      title={t('admin.clients.missingTitle')}
      message={t('admin.clients.missing', {
        details: describeMissingDetails(t, missingDetails),
      })}
    >
      {children}
    </Banner>
  );
};

export default MissingDetailsBanner;
