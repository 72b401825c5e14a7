import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import IconTile from '../../../components/common/IconTile';
import ListRow from '../../../components/common/ListRow';

const PictureScheduleLink = ({ client }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon="image-multiple-outline" />}
      title={t('schedule.pictureSchedule')}
      subtitle={t('schedule.pictureScheduleHint')}
      onPress={() =>
        navigation.navigate('PictureSchedule', { clientId: client.id })
      }
    />
  );
};

export default PictureScheduleLink;
