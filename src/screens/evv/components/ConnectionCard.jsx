import { useTranslation } from 'react-i18next';
import Banner from '../../../components/common/Banner';
import Card from '../../../components/common/Card';
import Columns from '../../../components/common/Columns';
import ChoiceField from '../../../components/fields/ChoiceField';
import CodeField from '../../../components/fields/CodeField';
import FormField from '../../../components/fields/FormField';
import PasswordField from '../../../components/fields/PasswordField';
import SelectField from '../../../components/fields/SelectField';

const fieldsByKind = {
  sandata: [
    'accountNumber',
    'providerId',
    'providerQualifier',
    'clientQualifier',
    'staffQualifier',
  ],
  hhaexchange: ['providerId', 'officeNpi', 'officeState', 'officeZip', 'scope'],
};

const credentialFields = { username: CodeField, secret: PasswordField };
const apiVersions = [1, 2].map(value => ({ value, label: `v${value}` }));

function toAddressOption(host) {
  const address = host.includes('://') ? host : `https://${host}`;
  return { value: address, label: address };
}

const ConnectionCard = ({
  form,
  kind,
  setup,
  credentials,
  onCredentialsChange,
  children,
}) => {
  const { t } = useTranslation();
  const { settings, allowedHosts } = setup;
  const isSameAggregator = settings?.kind === kind;
  const hasStoredCredentials =
    isSameAggregator && settings.baseUrl === form.watch('baseUrl');

  return (
    <Card title={t('aggregator.connection')} icon="connection">
      <FormField
        form={form}
        name="kind"
        as={ChoiceField}
        label={t('aggregator.kind')}
        options={Object.keys(fieldsByKind).map(value => ({
          value,
          label: t(`aggregator.${value}.name`),
        }))}
      />
      <FormField
        form={form}
        name="baseUrl"
        as={SelectField}
        label={t('aggregator.address')}
        hint={t(
          allowedHosts.length > 0
            ? 'aggregator.addressHint'
            : 'aggregator.noAddresses',
        )}
        disabled={allowedHosts.length === 0}
        options={allowedHosts.map(toAddressOption)}
      />
      {isSameAggregator && !hasStoredCredentials && (
        <Banner tone="caution" message={t('aggregator.newAddress')} />
      )}
      <Columns minWidth={260}>
        {Object.entries(credentialFields).map(([name, Field]) => (
          <Field
            key={name}
            label={t(`aggregator.${kind}.${name}`)}
            hint={hasStoredCredentials && t('aggregator.credentialKept')}
            autoCapitalize="none"
            autoComplete="off"
            error={form.formState.errors[name]?.message}
            value={credentials[name]}
            onChange={value => {
              form.clearErrors(name);
              onCredentialsChange({ ...credentials, [name]: value });
            }}
          />
        ))}
        {fieldsByKind[kind].map(name => (
          <FormField
            key={name}
            form={form}
            name={name}
            as={CodeField}
            autoCapitalize="none"
            label={t(`aggregator.${kind}.${name}`)}
          />
        ))}
        {kind === 'hhaexchange' && (
          <FormField
            form={form}
            name="apiVersion"
            as={ChoiceField}
            label={t('aggregator.hhaexchange.apiVersion')}
            options={apiVersions}
          />
        )}
      </Columns>
      {children}
    </Card>
  );
};

export default ConnectionCard;
