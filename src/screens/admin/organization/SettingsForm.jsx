import { useTranslation } from 'react-i18next';
import { interfaceLanguages } from '../../../../rules/languages';
import { weekdayCodes } from '../../../../rules/recurrence';
import { organizationPatchSchema } from '../../../../rules/schemas/organization';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Columns from '../../../components/common/Columns';
import Screen from '../../../components/common/Screen';
import NumberField from '../../../components/fields/NumberField';
import { toLanguageOptions } from '../../../components/fields/options';
import SelectField from '../../../components/fields/SelectField';
import SwitchField from '../../../components/fields/SwitchField';
import { useFormatter } from '../../../hooks/useFormatter';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useServices } from '../../../hooks/useServices';
import { getWeekdayDate } from '../../schedule/repeatRules';
import LabelledField from '../components/LabelledField';
import StateField from '../components/StateField';
import TimeZoneField from './TimeZoneField';

const emptyValues = {
  name: '',
  timezone: '',
  defaultLanguage: 'en',
  weekStartDay: 1,
  evvEnabled: true,
  aggregatorStateCode: '',
  signInCodeRequired: false,
  idleLockMinutes: null,
};

const SettingsForm = ({ frame, organization }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const { sessions } = useServices();
  const { form, save } = useRecordForm({
    url: '/organization',
    schema: organizationPatchSchema,
    emptyValues,
    record: organization,
    onSaved: sessions.reloadProfile,
  });
  const weekdays = weekdayCodes.map((code, value) => ({
    value,
    label: format.toLongWeekday(getWeekdayDate(code)),
  }));

  return (
    <Screen
      {...frame}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <Card title={t('admin.organization.general')} icon="domain">
        <LabelledField form={form} name="name" autoCapitalize="words" />
        <Columns>
          <LabelledField
            form={form}
            name="aggregatorStateCode"
            as={StateField}
          />
          <LabelledField
            form={form}
            name="timezone"
            as={TimeZoneField}
            hint={t('admin.hints.timezone')}
          />
        </Columns>
        <Columns>
          <LabelledField
            form={form}
            name="weekStartDay"
            as={SelectField}
            options={weekdays}
            hint={t('admin.hints.weekStartDay')}
          />
          <LabelledField
            form={form}
            name="defaultLanguage"
            as={SelectField}
            options={toLanguageOptions(interfaceLanguages)}
            hint={t('admin.hints.defaultLanguage')}
          />
        </Columns>
      </Card>
      <Card
        title={t('admin.organization.evv')}
        icon="map-marker-check-outline"
        tone="good"
      >
        <LabelledField
          form={form}
          name="evvEnabled"
          as={SwitchField}
          hint={t('admin.hints.evvEnabled')}
        />
      </Card>
      <Card
        title={t('admin.organization.security')}
        icon="shield-lock-outline"
        tone="notice"
      >
        <LabelledField
          form={form}
          name="signInCodeRequired"
          as={SwitchField}
          hint={t('admin.hints.signInCodeRequired')}
        />
        <LabelledField
          form={form}
          name="idleLockMinutes"
          as={NumberField}
          keyboardType="number-pad"
          hint={t('admin.hints.idleLockMinutes')}
        />
      </Card>
    </Screen>
  );
};

export default SettingsForm;
