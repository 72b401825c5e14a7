import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import CheckboxField from '../../../components/fields/CheckboxField';
import DateTimeField from '../../../components/fields/DateTimeField';
import FormField from '../../../components/fields/FormField';
import { getNow } from '../../../hooks/useNow';

/** A picked time has no seconds, so one that is filled in mustn't either. */
const getCurrentMinute = () => `${getNow().slice(0, 16)}:00.000Z`;

const IncidentTimeFields = ({ form }) => {
  const { t } = useTranslation();
  const [occurredAt, discoveredAt] = useWatch({
    control: form.control,
    name: ['occurredAt', 'discoveredAt'],
  });
  // `discoveredAt` is also null while both of its parts are empty.
  const [isChecked, setIsChecked] = useState(discoveredAt !== null);
  const wasDiscoveredLater = isChecked || discoveredAt !== null;

  const setTime = (name, value) => {
    form.setValue(name, value);
    form.clearErrors(name);
  };
  const toggleDiscovery = value => {
    setIsChecked(value);
    setTime('discoveredAt', value ? getCurrentMinute() : null);
  };

  return (
    <>
      <FormField
        form={form}
        name="occurredAt"
        as={DateTimeField}
        keepsPartialValue
        label={t('incidents.occurrence')}
      />
      {!occurredAt && (
        <Button
          variant="secondary"
          icon="clock-fast"
          label={t('incidents.justNow')}
          onPress={() => setTime('occurredAt', getCurrentMinute())}
        />
      )}
      <CheckboxField
        label={t('incidents.discoveredLater')}
        value={wasDiscoveredLater}
        onChange={toggleDiscovery}
      />
      {wasDiscoveredLater && (
        <FormField
          form={form}
          name="discoveredAt"
          as={DateTimeField}
          keepsPartialValue
          label={t('incidents.discovery')}
        />
      )}
    </>
  );
};

export default IncidentTimeFields;
