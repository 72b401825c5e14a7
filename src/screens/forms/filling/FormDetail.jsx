import { useTranslation } from 'react-i18next';
import { localizeWording } from '../../../../rules/forms';
import { useFormQuery } from '../../../api/formsApi';
import QueryScreen from '../../../components/common/QueryScreen';
import FormEditor from './FormEditor';
import FormView from './FormView';

const FormDetail = ({ id }) => {
  const { t, i18n } = useTranslation();
  const renderForm = record => {
    const Content = record.status === 'draft' ? FormEditor : FormView;
    return (
      <Content
        key={id}
        record={{ ...record, ...localizeWording(record, i18n.language) }}
      />
    );
  };

  return (
    <QueryScreen title={t('forms.one')} query={useFormQuery(id)}>
      {renderForm}
    </QueryScreen>
  );
};

export default FormDetail;
