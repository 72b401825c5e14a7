import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  aggregatorConnectionSchema,
  aggregatorDefaults,
  aggregatorSettingsSchema,
} from '../../../../rules/schemas/evv';
import {
  useRemoveAggregator,
  useSaveAggregator,
  useTestAggregator,
} from '../../../api/evvApi';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import Screen from '../../../components/common/Screen';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useConflictPrompt } from '../../../hooks/useConflictPrompt';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useNotifier } from '../../../hooks/useNotifier';
import AggregatorStatus from './AggregatorStatus';
import ConnectionCard from './ConnectionCard';
import ReasonCodesCard from './ReasonCodesCard';
import ServiceCodesCard from './ServiceCodesCard';

const blankSettings = {
  kind: 'sandata',
  baseUrl: '',
  providerId: '',
  accountNumber: '',
  officeNpi: '',
  officeState: '',
  officeZip: '',
  actionCode: '',
  serviceCodes: [],
  reasonCodes: [],
  defaultReasonCode: '',
  ...aggregatorDefaults,
};

const AggregatorForm = ({ setup }) => {
  const { t } = useTranslation();
  const askConfirmation = useConfirmation();
  const { notifySuccess } = useNotifier();
  const saveEdit = useConflictPrompt();
  const saveAggregator = useSaveAggregator();
  const testAggregator = useTestAggregator();
  const removeAggregator = useRemoveAggregator();
  const form = useDraftForm({
    draftKey: 'aggregator',
    schema: aggregatorSettingsSchema,
    defaultValues: {
      ...blankSettings,
      ...setup.suggestedSettings,
      ...setup.settings,
    },
  });
  // Outside the form, so that they aren't kept on the device with its draft.
  const [credentials, setCredentials] = useState({});
  const [testResult, setTestResult] = useState(null);
  const kind = form.watch('kind');

  const testConnection = form.createSubmitHandler(async values => {
    setTestResult(null);
    setTestResult(await testAggregator({ ...values, ...credentials }));
  }, aggregatorConnectionSchema);

  const save = form.createSubmitHandler(async (values, { base }) => {
    await saveEdit(saveAggregator, {
      changes: { ...values, ...credentials },
      base,
    });
    setCredentials({});
    notifySuccess(t('common.saved'));
  });

  const confirmRemoval = () =>
    askConfirmation({
      title: t('aggregator.disconnectTitle'),
      message: t('aggregator.disconnectMessage'),
      confirmLabel: t('aggregator.disconnect'),
      isDestructive: true,
      onConfirm: () => removeAggregator(),
    });

  return (
    <Screen
      title={t('aggregator.title')}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <AggregatorStatus setup={setup} />
      <ConnectionCard
        form={form}
        kind={kind}
        setup={setup}
        credentials={credentials}
        onCredentialsChange={setCredentials}
      >
        <Button
          variant="secondary"
          icon="connection"
          label={t('aggregator.test')}
          onPress={testConnection}
        />
        {testResult?.isConnected && (
          <Banner tone="good" message={t('aggregator.connected')} />
        )}
        {testResult?.cause && (
          <Banner
            tone="bad"
            title={t(`transfer.causes.${testResult.cause}`)}
            message={testResult.message}
          />
        )}
      </ConnectionCard>
      <ServiceCodesCard form={form} kind={kind} services={setup.services} />
      <ReasonCodesCard form={form} kind={kind} />
      {setup.settings && (
        <Button
          variant="danger"
          icon="link-variant-off"
          label={t('aggregator.disconnect')}
          onPress={confirmRemoval}
        />
      )}
    </Screen>
  );
};

export default AggregatorForm;
