import { useTranslation } from 'react-i18next';
import { exceptionKinds } from '../../../../rules/shiftReview';
import { useResendRejected } from '../../../api/evvApi';
import Button from '../../../components/common/Button';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import SearchField from '../../../components/fields/SearchField';
import SelectField from '../../../components/fields/SelectField';
import { useNotifier } from '../../../hooks/useNotifier';

const ExceptionFilters = ({ search, counts = {}, kind, onKindChange }) => {
  const { t } = useTranslation();
  const { notifySuccess } = useNotifier();
  const resendRejected = useResendRejected();

  const resendAll = async () => {
    const { queuedCount } = await resendRejected();
    notifySuccess(t('visitExceptions.resent', { count: queuedCount }));
  };

  return (
    <Stack gap="sm">
      <SearchField search={search} placeholder={t('records.searchClients')} />
      <Row>
        <SelectField
          isChip
          icon="filter-variant"
          label={t('visitExceptions.kind')}
          emptyLabel={t('visitExceptions.allKinds')}
          options={exceptionKinds.map(value => ({
            value,
            label: t(`visitExceptions.kinds.${value}`),
            detail: t('visitExceptions.visits', { count: counts[value] ?? 0 }),
          }))}
          value={kind}
          onChange={onKindChange}
        />
      </Row>
      {counts.rejected_transfer > 0 && !search.q && (
        <Button
          variant="secondary"
          icon="send-outline"
          label={t('visitExceptions.resendAll', {
            count: counts.rejected_transfer,
          })}
          onPress={resendAll}
        />
      )}
    </Stack>
  );
};

export default ExceptionFilters;
