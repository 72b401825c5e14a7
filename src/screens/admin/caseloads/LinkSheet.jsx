import max from 'lodash/max';
import { useTranslation } from 'react-i18next';
import { caseloadPatchSchema } from '../../../../rules/schemas/caseloads';
import { addDays } from '../../../../rules/time';
import { useUpdateCaseload } from '../../../api/adminApi';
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
  const updateCaseload = useUpdateCaseload();
  const { form, save } = useRecordForm({
    path: '/caseloads',
    schema: caseloadPatchSchema,
    emptyValues,
    record: link,
    onSaved: () => onClose(),
  });
  const hasEnded = link.endDate !== null && link.endDate < today;

  const endNow = async () => {
    await updateCaseload({
      id: link.id,
      endDate: addDays(max([today, link.startDate]), -1),
    });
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
