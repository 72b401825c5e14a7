import { useTranslation } from 'react-i18next';
import {
  activityTypes,
  newActivitySchema,
} from '../../../../rules/schemas/shifts';
import Button from '../../../components/common/Button';
import Sheet from '../../../components/common/Sheet';
import ChoiceField from '../../../components/fields/ChoiceField';
import FormField from '../../../components/fields/FormField';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { activityIcons } from '../activityIcons';
import { useShiftActions } from '../useShiftActions';

const ActivitySheet = ({ shift, onClose }) => {
  const { t } = useTranslation();
  const { addActivity } = useShiftActions();
  const form = useDraftForm({
    draftKey: `activity:${shift.id}`,
    schema: newActivitySchema,
    defaultValues: { type: null, note: '' },
  });
  const save = form.createSubmitHandler(async values => {
    await addActivity(shift, values);
    onClose();
  });
  const options = activityTypes.map(value => ({
    value,
    icon: activityIcons[value],
    label: t(`terms.activityTypes.${value}`),
  }));

  return (
    <Sheet
      title={t('shifts.addActivity')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <FormField
        form={form}
        name="type"
        as={ChoiceField}
        label={t('shifts.activityType')}
        options={options}
      />
      <FormField
        form={form}
        name="note"
        label={t('shifts.activityNote')}
        rows={2}
      />
    </Sheet>
  );
};

export default ActivitySheet;
