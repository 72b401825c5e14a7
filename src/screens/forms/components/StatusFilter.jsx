import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Row from '../../../components/common/Row';
import SelectField from '../../../components/fields/SelectField';

/** Keeps its choice in the route's `status` parameter. */
const StatusFilter = ({ statuses, status }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row>
      <SelectField
        isChip
        options={statuses.map(value => ({
          value,
          label: t([`workflows.filters.${value}`, `terms.statuses.${value}`]),
        }))}
        label={t('terms.labels.status')}
        emptyLabel={t('records.anyStatus')}
        value={status}
        onChange={value => navigation.setParams({ status: value ?? undefined })}
      />
    </Row>
  );
};

export default StatusFilter;
