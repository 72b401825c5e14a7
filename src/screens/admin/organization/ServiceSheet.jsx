import { useTranslation } from 'react-i18next';
import { newServiceSchema } from '../../../../rules/schemas/organization';
import FactList from '../../../components/common/FactList';
import CodeField from '../../../components/fields/CodeField';
import SwitchField from '../../../components/fields/SwitchField';
import LabelledField from '../components/LabelledField';
import CatalogSheet from './CatalogSheet';

const emptyValues = { name: '', code: '', evvRequired: true, active: true };

const ServiceSheet = ({ record, onClose }) => {
  const { t } = useTranslation();
  const renderFields = form => (
    <>
      {record ? (
        <FactList
          facts={[{ label: t('admin.fields.code'), value: record.code }]}
        />
      ) : (
        <LabelledField
          form={form}
          name="code"
          hint={t('admin.hints.code')}
          as={CodeField}
        />
      )}
      <LabelledField
        form={form}
        name="evvRequired"
        as={SwitchField}
        hint={t('admin.hints.evvRequired')}
      />
    </>
  );

  return (
    <CatalogSheet
      name="services"
      record={record}
      schema={newServiceSchema}
      emptyValues={emptyValues}
      renderFields={renderFields}
      onClose={onClose}
    />
  );
};

export default ServiceSheet;
