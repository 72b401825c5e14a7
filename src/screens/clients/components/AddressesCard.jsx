import { useTranslation } from 'react-i18next';
import { describeAddress } from '../../../../rules/describeAddress';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import ListRow from '../../../components/common/ListRow';

const AddressesCard = ({ addresses }) => {
  const { t } = useTranslation();
  return (
    <Card
      title={t('clients.addresses')}
      icon="map-marker-outline"
      tone="notice"
    >
      {addresses.map((address, index) => (
        <ListRow
          key={index}
          isPlain
          title={describeAddress(address)}
          subtitle={address.label}
        />
      ))}
      {addresses.length === 0 && (
        <AppText tone="neutral">{t('clients.noAddresses')}</AppText>
      )}
    </Card>
  );
};

export default AddressesCard;
