import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReadmitClient } from '../../../api/adminApi';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNotifier } from '../../../hooks/useNotifier';
import { describeClientDates } from './describeClient';
import DischargeSheet from './DischargeSheet';

const DischargeCard = ({ client }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const { notifySuccess } = useNotifier();
  const readmitClient = useReadmitClient();
  const [isDischarging, setIsDischarging] = useState(false);
  const { id, dischargedOn } = client;

  const readmit = async () => {
    await readmitClient({ id });
    notifySuccess(t('admin.clients.readmitted'));
  };

  return (
    <Card title={t('admin.clients.enrollment')} icon="door-open" tone="caution">
      {dischargedOn ? (
        <>
          <AppText>{describeClientDates(t, format, { dischargedOn })}</AppText>
          <Button
            variant="secondary"
            label={t('admin.clients.readmit')}
            onPress={readmit}
          />
        </>
      ) : (
        <Button
          variant="danger"
          label={t('admin.clients.discharge')}
          onPress={() => setIsDischarging(true)}
        />
      )}
      {isDischarging && (
        <DischargeSheet
          client={client}
          onClose={() => setIsDischarging(false)}
        />
      )}
    </Card>
  );
};

export default DischargeCard;
