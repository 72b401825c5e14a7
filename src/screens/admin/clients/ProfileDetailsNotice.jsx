import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import MissingDetailsBanner from './MissingDetailsBanner';

const ProfileDetailsNotice = ({ client }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The face sheet that is saved on the device has no billing details.
  const isFullRecord = 'medicaidId' in client;
  return (
    isFullRecord && (
      <MissingDetailsBanner client={client}>
        <Button
          variant="text"
          label={t('admin.clients.addDetails')}
          onPress={() => navigation.navigate('ClientEditor', { id: client.id })}
        />
      </MissingDetailsBanner>
    )
  );
};

export default ProfileDetailsNotice;
