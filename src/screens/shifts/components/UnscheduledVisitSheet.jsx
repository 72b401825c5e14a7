import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isVisit } from '../../../../rules/occurrences';
import { matchesSearch } from '../../../../rules/searchText';
import Button from '../../../components/common/Button';
import Sheet from '../../../components/common/Sheet';
import { clientSource } from '../../../components/fields/pickerSources';
import RecordPicker from '../../../components/fields/RecordPicker';
import SelectField from '../../../components/fields/SelectField';
import { useFieldData } from '../../../hooks/useFieldData';
import { toServiceOptions } from '../pickerOptions';

/** Lists the clients whose addresses are on the device, for the 500 m rule. */
const faceSheetSource = {
  ...clientSource,
  usePages({ q }) {
    const query = useFieldData();
    const items = query.data.clients.filter(client =>
      matchesSearch(client.displayName, q),
    );
    return { ...query, data: { items } };
  },
};

/** Returns the service that the user last gave `client` alone, or is next to give. */
function findUsualService({ shifts, occurrences, services }, client) {
  const visit =
    shifts.findLast(shift => !shift.groupId && shift.clientId === client?.id) ??
    occurrences.find(
      each =>
        isVisit(each) && !each.groupId && each.clientIds.includes(client?.id),
    );
  return services.find(({ code }) => code === visit?.serviceCode);
}

const UnscheduledVisitSheet = ({ fieldData, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clients } = fieldData;
  const [client, setClient] = useState(
    clients.length === 1 ? clients[0] : null,
  );
  const [pickedServiceId, setPickedServiceId] = useState(null);
  const serviceId = pickedServiceId ?? findUsualService(fieldData, client)?.id;

  const startVisit = () => {
    onClose();
    navigation.navigate('StartShift', {
      clientId: client.id,
      serviceId,
    });
  };

  return (
    <Sheet
      title={t('shifts.unscheduled')}
      onClose={onClose}
      footer={
        <Button
          label={t('common.next')}
          disabled={!client || !serviceId}
          onPress={startVisit}
        />
      }
    >
      <RecordPicker
        source={faceSheetSource}
        label={t('terms.labels.client')}
        value={client}
        onChange={setClient}
      />
      <SelectField
        icon="hand-heart-outline"
        label={t('terms.labels.service')}
        options={toServiceOptions(fieldData.services)}
        value={serviceId}
        onChange={setPickedServiceId}
      />
    </Sheet>
  );
};

export default UnscheduledVisitSheet;
