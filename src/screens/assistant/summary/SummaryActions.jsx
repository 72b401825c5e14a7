import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { limits } from '../../../../rules/limits';
import { useSaveSummary } from '../../../api/assistantApi';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import { useDownload } from '../../../hooks/useDownload';
import { useNotifier } from '../../../hooks/useNotifier';

const SummaryActions = ({ result }) => {
  const { noteId: id, clientId, language, summary: body } = result;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const download = useDownload();
  const { notifySuccess } = useNotifier();
  const saveSummary = useSaveSummary();

  if (body.length > limits.narrativeLength) {
    return (
      <Banner tone="caution" message={t('assistant.summary.tooLongToSave')} />
    );
  }

  // Repeating a create with the same id returns the same draft.
  async function saveDraft() {
    await saveSummary({ id, clientId, language, body });
    notifySuccess(t('records.draftSaved'));
  }
  async function saveAndOpen() {
    await saveDraft();
    navigation.navigate('CaseNote', { id });
  }
  async function saveAndExport() {
    await saveDraft();
    await download({ url: `/case-notes/${id}/pdf` });
  }

  return (
    <ButtonRow>
      <Button label={t('assistant.summary.save')} onPress={saveAndOpen} />
      <Button
        variant="secondary"
        icon="file-pdf-box"
        label={t('common.exportPdf')}
        onPress={saveAndExport}
      />
    </ButtonRow>
  );
};

export default SummaryActions;
