import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { v7 as createId } from 'uuid';
import Stack from '../../../components/common/Stack';
import PeriodPicker from '../../../components/fields/PeriodPicker';
import { usePeriodChoice } from '../../../hooks/usePeriodChoice';
import { sizes } from '../../../styles/theme';
import AssistantAction from '../components/AssistantAction';
import AssistantCard from '../components/AssistantCard';
import { useAssistantRequest } from '../useAssistantRequest';
import SummaryResult from './SummaryResult';
import { useSessionSummary } from './useSessionSummary';

const PERIOD_NAMES = ['thirtyDays', 'ninetyDays', 'previousQuarter'];

const SummaryTab = ({ client }) => {
  const { t } = useTranslation();
  const [result, setResult] = useSessionSummary(client.id);
  const choice = usePeriodChoice(PERIOD_NAMES, result);
  const request = useAssistantRequest('/ai/summary');

  async function summarizePeriod() {
    if (!choice.error) {
      const summary = await request.send({
        clientId: client.id,
        ...choice.period,
      });
      setResult({ ...summary, noteId: createId() });
    }
  }

  return (
    <Stack gap="lg" style={styles.column}>
      <AssistantCard
        title={t('assistant.summary.heading')}
        caption={t('assistant.summary.scope')}
      >
        <PeriodPicker choice={choice} />
        <AssistantAction
          request={request}
          label={t('assistant.summary.submit')}
          progressLabel={t('assistant.summary.progress')}
          onPress={summarizePeriod}
        />
      </AssistantCard>
      {result && <SummaryResult result={result} />}
    </Stack>
  );
};

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: sizes.narrowContent, alignSelf: 'center' },
});

export default SummaryTab;
