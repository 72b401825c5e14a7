import { useTranslation } from 'react-i18next';
import { isCaseloadCancelled } from '../../../../rules/caseloads';
import { caseloadPatchSchema } from '../../../../rules/schemas/caseloads';
import { useDeleteResource } from '../../../api/resourceApi';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import Sheet from '../../../components/common/Sheet';
import { useNotifier } from '../../../hooks/useNotifier';
import { useToday } from '../../../hooks/useNow';
import { useRecordForm } from '../../../hooks/useRecordForm';
import LinkFields from './LinkFields';

const emptyValues = { role: 'primary', startDate: null, endDate: null };

const LinkSheet = ({ link, onClose }) => {
  const { t } = useTranslation();
  const today = useToday();
  const { notifySuccess } = useNotifier();
  const deleteResource = useDeleteResource();
  const { form, save } = useRecordForm({
    path: '/caseloads',
    schema: caseloadPatchSchema,
    emptyValues,
    record: link,
    onSaved: () => onClose(),
  });
  const hasEnded =
    isCaseloadCancelled(link) ||
    (link.endDate !== null && link.endDate < today);

  const endNow = async () => {
    await deleteResource(`/caseloads/${link.id}`);
    form.discardDraft();
    notifySuccess(t('common.saved'));
    onClose();
  };

  const footer = (
    <ButtonRow>
      {!hasEnded && (
        <Button
          variant="danger"
          label={t('admin.caseloads.endNow')}
          onPress={endNow}
        />
      )}
      <Button label={t('common.save')} onPress={save} />
    </ButtonRow>
  );

  return (
    <Sheet title={link.clientName} footer={footer} onClose={onClose}>
      <AppText>
        {t('admin.caseloads.onCaseloadOf', { name: link.staffName })}
      </AppText>
      <LinkFields form={form} />
    </Sheet>
  );
};

export default LinkSheet;
