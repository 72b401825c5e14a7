import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import { useSendAction } from '../../../hooks/useSendAction';
import { workflowType } from '../recordTypes';

const CompletedBar = ({
  workflow: { id, documentId, expiresOn, renewedAt },
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sendAction = useSendAction(workflowType, id);

  async function startRenewal() {
    const renewal = await sendAction('renew');
    navigation.push('Workflow', { id: renewal.id });
  }

  return (
    <ButtonRow>
      {expiresOn !== null && !renewedAt && (
        <Button
          variant="secondary"
          icon="autorenew"
          label={t('workflows.renew')}
          onPress={startRenewal}
        />
      )}
      <Button
        label={t('workflows.openPdf')}
        onPress={() => navigation.navigate('Document', { id: documentId })}
      />
    </ButtonRow>
  );
};

export default CompletedBar;
