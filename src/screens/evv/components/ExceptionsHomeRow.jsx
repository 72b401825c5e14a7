import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCountersQuery } from '../../../api/directoryApi';
import IconTile from '../../../components/common/IconTile';
import ListRow from '../../../components/common/ListRow';

const counterNames = ['visitExceptions'];

const ExceptionsHomeRow = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useCountersQuery(counterNames).data?.visitExceptions;
  return (
    count > 0 && (
      <ListRow
        leading={<IconTile icon="flag-outline" tone="caution" />}
        title={t('visitExceptions.homeRow', { count })}
        onPress={() => navigation.navigate('VisitExceptions')}
      />
    )
  );
};

export default ExceptionsHomeRow;
