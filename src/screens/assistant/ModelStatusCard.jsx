import { useTranslation } from 'react-i18next';
import AppText from '../../components/common/AppText';
import IconButton from '../../components/common/IconButton';
import QueryState from '../../components/common/QueryState';
import Row from '../../components/common/Row';
import StatusPill from '../../components/common/StatusPill';
import { useUncachedQuery } from '../../hooks/useUncachedQuery';
import AssistantCard from './components/AssistantCard';

const appearancesByStatus = {
  answering: { tone: 'good', icon: 'check' },
  failing: { tone: 'bad', icon: 'alert-circle-outline' },
  not_set_up: { tone: 'neutral', icon: 'power-plug-off-outline' },
};

const ModelStatusCard = () => {
  const { t } = useTranslation();
  const query = useUncachedQuery('/ai/check');
  return (
    <AssistantCard
      title={t('assistant.model.title')}
      caption={query.data?.modelName}
      action={
        <IconButton
          icon="refresh"
          label={t('assistant.model.check')}
          onPress={query.refetch}
        />
      }
    >
      <QueryState query={query}>
        {({ status, message }) => (
          <Row wraps>
            <StatusPill
              {...appearancesByStatus[status]}
              label={t(`assistant.model.statuses.${status}`)}
            />
            <AppText variant="caption">
              {message ?? t(`assistant.model.hints.${status}`)}
            </AppText>
          </Row>
        )}
      </QueryState>
    </AssistantCard>
  );
};

export default ModelStatusCard;
