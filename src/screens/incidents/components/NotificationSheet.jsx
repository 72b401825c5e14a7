import uniq from 'lodash/uniq';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  notificationSchema,
  refuseFutureTimes,
} from '../../../../rules/schemas/incidents';
import Button from '../../../components/common/Button';
import Row from '../../../components/common/Row';
import Sheet from '../../../components/common/Sheet';
import Chip from '../../../components/fields/Chip';
import DateTimeField from '../../../components/fields/DateTimeField';
import FormField from '../../../components/fields/FormField';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useFieldData } from '../../../hooks/useFieldData';
import { getNow } from '../../../hooks/useNow';

const usualParties = ['supervisor', 'nurse', 'emergency', 'police'];
const schema = refuseFutureTimes(notificationSchema, ['at'], getNow);

const describeContact = ({ name, relationship }) =>
  relationship ? `${name} (${relationship})` : name;

const NotificationSheet = ({ clientId, onAdd, onClose }) => {
  const { t } = useTranslation();
  const client = useFieldData().data?.clients.find(({ id }) => id === clientId);
  const [openedAt] = useState(getNow);
  const form = useDraftForm({
    draftKey: `notification:${clientId}`,
    schema,
    defaultValues: { name: '', at: openedAt },
  });
  const add = form.createSubmitHandler(async notification => {
    await onAdd(notification);
    onClose();
  });
  const suggestions = uniq([
    ...(client?.contacts ?? []).map(describeContact),
    ...usualParties.map(party => t(`incidents.parties.${party}`)),
  ]);

  return (
    <Sheet
      title={t('incidentTerms.labels.notifications')}
      onClose={onClose}
      footer={<Button label={t('common.add')} onPress={add} />}
    >
      <Row wraps>
        {suggestions.map(name => (
          <Chip
            key={name}
            label={name}
            onPress={() => form.setValue('name', name)}
          />
        ))}
      </Row>
      <FormField form={form} name="name" label={t('incidents.toldName')} />
      <FormField
        form={form}
        name="at"
        as={DateTimeField}
        label={t('incidents.toldAt')}
      />
    </Sheet>
  );
};

export default NotificationSheet;
