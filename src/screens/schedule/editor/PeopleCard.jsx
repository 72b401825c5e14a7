import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/common/Card';
import ChoiceField from '../../../components/fields/ChoiceField';
import FormField from '../../../components/fields/FormField';
import {
  clientSource,
  serviceSource,
  staffSource,
} from '../../../components/fields/pickerSources';
import RecordPicker from '../../../components/fields/RecordPicker';

const kindIcons = { visit: 'hand-heart-outline', activity: 'star-outline' };

const PeopleCard = ({ form, isNew }) => {
  const { t } = useTranslation();
  const kind = useWatch({ control: form.control, name: 'kind' });
  const isActivity = kind === 'activity';

  return (
    <Card title={t('schedule.whoAndWhat')} icon="account-heart-outline">
      {isNew && (
        <FormField
          form={form}
          name="kind"
          as={ChoiceField}
          label={t('schedule.kind')}
          hint={t(`schedule.kindHints.${kind}`)}
          options={Object.entries(kindIcons).map(([value, icon]) => ({
            value,
            icon,
            label: t(`schedule.kinds.${value}`),
          }))}
        />
      )}
      {isActivity && (
        <FormField
          form={form}
          name="title"
          label={t('schedule.activityTitle')}
        />
      )}
      <FormField
        form={form}
        name="clientIds"
        as={RecordPicker}
        source={clientSource}
        isMultiple
        label={t('schedule.clients')}
        hint={!isActivity && t('schedule.clientsHint')}
      />
      <FormField
        form={form}
        name="staffId"
        as={RecordPicker}
        source={staffSource}
        label={t('terms.labels.staff')}
        emptyLabel={isActivity ? t('schedule.noStaff') : undefined}
      />
      {!isActivity && (
        <FormField
          form={form}
          name="serviceCode"
          as={RecordPicker}
          source={serviceSource}
          label={t('terms.labels.service')}
        />
      )}
    </Card>
  );
};

export default PeopleCard;
