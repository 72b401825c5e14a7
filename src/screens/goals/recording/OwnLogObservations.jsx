import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import EditableEntryList from './EditableEntryList';
import { useObservations } from './useObservations';

const OwnLogObservations = ({ shift }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clientId } = shift;
  const observations = useObservations({ clientId, shift });
  return (
    <Card title={t('goalTerms.observations')}>
      <EditableEntryList observations={observations} />
      <Button
        variant="secondary"
        icon="plus"
        label={t('goals.record')}
        onPress={() =>
          navigation.navigate('Observations', { clientId, shiftId: shift.id })
        }
      />
    </Card>
  );
};

export default OwnLogObservations;
