import union from 'lodash/union';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  describeIncidentType,
  incidentTypes,
  severities,
} from '../../../../rules/incidents';
import Card from '../../../components/common/Card';
import Columns from '../../../components/common/Columns';
import FormField from '../../../components/fields/FormField';
import SelectField from '../../../components/fields/SelectField';
import IncidentTimeFields from './IncidentTimeFields';
import InjuriesField from './InjuriesField';
import InvolvedStaffField from './InvolvedStaffField';
import NotificationsField from './NotificationsField';

const IncidentFields = ({ form, clientId, textTool }) => {
  const { t } = useTranslation();
  const type = useWatch({ control: form.control, name: 'type' });
  const getFieldProps = name => ({
    form,
    name,
    label: t(`incidentTerms.labels.${name}`),
  });
  const typeOptions = union(incidentTypes, type ? [type] : []).map(value => ({
    value,
    label: describeIncidentType(t, value),
  }));
  const severityOptions = severities.map(value => ({
    value,
    label: t(`incidentTerms.severities.${value}`),
    detail: t(`incidents.severityHints.${value}`),
  }));

  return (
    <>
      <Card title={t('incidents.event')} icon="alert-outline" tone="caution">
        <Columns minWidth={180}>
          <FormField
            {...getFieldProps('type')}
            as={SelectField}
            options={typeOptions}
          />
          <FormField
            {...getFieldProps('severity')}
            as={SelectField}
            options={severityOptions}
          />
        </Columns>
        <IncidentTimeFields form={form} />
        <FormField
          {...getFieldProps('narrative')}
          placeholder={t('incidents.narrativePlaceholder')}
          rows={6}
        />
        {textTool}
        <FormField
          {...getFieldProps('followUp')}
          placeholder={t('incidents.followUpPlaceholder')}
          rows={3}
        />
      </Card>
      <Card title={t('incidents.circumstances')} icon="account-group-outline">
        <FormField {...getFieldProps('location')} icon="map-marker-outline" />
        <FormField
          {...getFieldProps('involvedStaff')}
          as={InvolvedStaffField}
          hint={t('incidents.involvedStaffHint')}
        />
        <FormField
          {...getFieldProps('peopleInvolved')}
          placeholder={t('incidents.peoplePlaceholder')}
        />
      </Card>
      <FormField form={form} name="injuries" as={InjuriesField} />
      <FormField
        form={form}
        name="notifications"
        as={NotificationsField}
        clientId={clientId}
      />
    </>
  );
};

export default IncidentFields;
