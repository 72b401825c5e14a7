import { useTranslation } from 'react-i18next';
import { fillPermissions } from '../../../../rules/forms';
import { useFormPages } from '../../../api/formsApi';
import Slot from '../../../components/common/Slot';
import { usePermission } from '../../../hooks/useProfile';
import { useSearchText } from '../../../hooks/useSearchText';
import SearchableList from '../components/SearchableList';
import StatusFilter from '../components/StatusFilter';
import { formType } from '../recordTypes';
import PendingRequests from '../signing/PendingRequests';
import FormDetail from './FormDetail';
import FormRow from './FormRow';

const filtersByStatus = {
  draft: { status: 'draft' },
  unsigned: { unsigned: true, voided: false },
  completed: { status: 'completed', unsigned: false, voided: false },
  voided: { voided: true },
};

const FormList = ({ status, ...screenProps }) => {
  const { t } = useTranslation();
  const search = useSearchText();
  const mayFill = usePermission(fillPermissions);
  const query = useFormPages({ q: search.q, ...filtersByStatus[status] });

  return (
    <SearchableList
      {...screenProps}
      icon={formType.icon}
      query={query}
      search={search}
      isFiltered={Boolean(status)}
      creation={mayFill && { screen: 'NewForm', label: t('forms.fill') }}
      empty={{ title: t('forms.empty'), message: t('forms.emptyHint') }}
      detailScreen="Form"
      DetailComponent={FormDetail}
      renderRow={(form, rowProps) => <FormRow form={form} {...rowProps} />}
      banner={<PendingRequests />}
    >
      <StatusFilter statuses={Object.keys(filtersByStatus)} status={status} />
      {mayFill && <Slot name="record.composeTool" type="form" />}
    </SearchableList>
  );
};

export default FormList;
