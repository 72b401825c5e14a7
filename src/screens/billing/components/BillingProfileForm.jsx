import pick from 'lodash/pick';
import { useTranslation } from 'react-i18next';
import {
  billingProfileFields,
  billingProfileSchema,
} from '../../../../rules/schemas/billingSetup';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Columns from '../../../components/common/Columns';
import Screen from '../../../components/common/Screen';
import CodeField from '../../../components/fields/CodeField';
import FormField from '../../../components/fields/FormField';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useSaveRecord } from '../../../hooks/useSaveRecord';
import StateField from '../../admin/components/StateField';
import { billingIcons } from '../icons';

const digitInput = { keyboardType: 'number-pad' };
const codeInput = { as: CodeField };

const BillingProfileForm = ({ profile }) => {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const form = useDraftForm({
    draftKey: 'billingProfile',
    schema: billingProfileSchema,
    defaultValues: pick(profile, billingProfileFields),
  });
  const save = useSaveRecord(form, {
    url: '/billing-profile',
    onSaved: closeScreen,
  });

  const renderField = (name, props) => (
    <FormField
      form={form}
      name={name}
      label={t(`billingProfile.fields.${name}`)}
      {...props}
    />
  );

  return (
    <Screen
      title={t('billingProfile.title')}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <Card title={t('billingProfile.provider')} icon={billingIcons.profile}>
        {renderField('legalName')}
        <Columns>
          {renderField('npi', digitInput)}
          {renderField('taxId', digitInput)}
        </Columns>
        <Columns>
          {renderField('medicaidProviderId', {
            ...codeInput,
            hint: t('billingProfile.medicaidProviderIdHint'),
          })}
          {renderField('taxonomyCode', {
            ...codeInput,
            hint: t('billingProfile.taxonomyHint'),
          })}
        </Columns>
      </Card>
      <Card title={t('billingProfile.address')} icon="map-marker-outline">
        {renderField('street')}
        <Columns minWidth={130} gap="sm">
          {renderField('city')}
          {renderField('state', { as: StateField })}
          {renderField('zip', digitInput)}
        </Columns>
      </Card>
      <Card title={t('billingProfile.contact')} icon="phone-outline">
        <Columns>
          {renderField('contactName')}
          {renderField('phone', { keyboardType: 'phone-pad' })}
        </Columns>
      </Card>
    </Screen>
  );
};

export default BillingProfileForm;
