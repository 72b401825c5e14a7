import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { joinClientNames } from '../../../../rules/occurrences';
import { useEnterVisit } from '../../../api/shiftsApi';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import FactList from '../../../components/common/FactList';
import Screen from '../../../components/common/Screen';
import FormField from '../../../components/fields/FormField';
import {
  anyClientSource,
  anyStaffSource,
  serviceSource,
} from '../../../components/fields/pickerSources';
import RecordPicker from '../../../components/fields/RecordPicker';
import { useNotifier } from '../../../hooks/useNotifier';
import { useVisitEntryForm } from '../useVisitEntryForm';
import PresentClientsField from './PresentClientsField';
import StatedTimeFields from './StatedTimeFields';

const VisitEntryForm = ({ occurrence }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notifySuccess } = useNotifier();
  const enterVisit = useEnterVisit();
  const form = useVisitEntryForm(occurrence);
  const isGroup = Boolean(occurrence?.groupId);

  const submit = form.createSubmitHandler(async values => {
    const { items: shifts } = await enterVisit(values);
    notifySuccess(t('visitEntry.entered', { count: shifts.length }));
    if (shifts.length === 1) {
      navigation.replace('Shift', { id: shifts[0].id });
    } else {
      navigation.popTo('VisitExceptions');
    }
  });

  return (
    <Screen
      title={t('visitEntry.title')}
      footer={<Button label={t('manualVisit.save')} onPress={submit} />}
    >
      <AppText tone="neutral">
        {t(occurrence ? 'visitEntry.hint' : 'visitEntry.unscheduledHint')}
      </AppText>
      <Card title={t('schedule.whoAndWhat')} icon="account-heart-outline">
        {occurrence ? (
          <FactList
            facts={[
              {
                label: t('terms.labels.client'),
                value: !isGroup && joinClientNames(occurrence),
              },
              {
                label: t('terms.labels.service'),
                value: occurrence.serviceName,
                isWide: isGroup,
              },
            ]}
          />
        ) : (
          <>
            <FormField
              form={form}
              name="clientIds"
              as={RecordPicker}
              source={anyClientSource}
              isMultiple
              label={t('schedule.clients')}
            />
            <FormField
              form={form}
              name="serviceCode"
              as={RecordPicker}
              source={serviceSource}
              label={t('terms.labels.service')}
            />
          </>
        )}
        {isGroup && (
          <FormField
            form={form}
            name="clientIds"
            as={PresentClientsField}
            clients={occurrence.clients}
            label={t('visitEntry.presentClients')}
          />
        )}
        <FormField
          form={form}
          name="staffId"
          as={RecordPicker}
          source={anyStaffSource}
          filters={{ signers: false }}
          label={t('visitEntry.worker')}
        />
      </Card>
      <Card title={t('visitEntry.whenAndWhy')} icon="clock-edit-outline">
        <StatedTimeFields form={form} reasonLabel={t('visitEntry.reason')} />
      </Card>
    </Screen>
  );
};

export default VisitEntryForm;
