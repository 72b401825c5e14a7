import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import QueryScreen from '../../components/common/QueryScreen';
import Screen from '../../components/common/Screen';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useFieldData } from '../../hooks/useFieldData';
import Recorder from './recording/Recorder';

/** Records entries outside a shift, or with `shiftId` for one that has ended. */
const ObservationsScreen = ({ clientId, shiftId }) => {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const query = useFieldData();
  const title = t('goals.record');

  const renderRecorder = ({ clients, shifts }) => (
    <Screen
      title={title}
      subtitle={clients.find(({ id }) => id === clientId)?.displayName}
      footer={<Button label={t('common.close')} onPress={closeScreen} />}
    >
      <Recorder
        clientId={clientId}
        shift={shifts.find(({ id }) => id === shiftId)}
      />
    </Screen>
  );

  return (
    <QueryScreen title={title} query={query}>
      {renderRecorder}
    </QueryScreen>
  );
};

export default ObservationsScreen;
