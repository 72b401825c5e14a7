import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRecordAction } from '../../../api/recordsApi';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import Card from '../../../components/common/Card';
import ListRow from '../../../components/common/ListRow';
import Monogram from '../../../components/common/Monogram';
import StatusPill from '../../../components/common/StatusPill';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinText } from '../../../utils/joinText';
import AdjustmentFacts from './AdjustmentFacts';

const causeAppearances = {
  corrected: { icon: 'clock-edit-outline', tone: 'caution' },
  voided: { icon: 'cancel', tone: 'bad' },
  group_changed: { icon: 'account-group-outline', tone: 'caution' },
  date_claimed: { icon: 'calendar-plus', tone: 'caution' },
};

const AdjustmentCard = ({ adjustment }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormatter();
  const askConfirmation = useConfirmation();
  const sendAction = useRecordAction();
  const { id, cause } = adjustment;

  const confirmResolve = () =>
    askConfirmation({
      title: t('billing.adjustments.resolve'),
      message: t('billing.adjustments.resolveMessage'),
      reasonLabel: t('billing.adjustments.resolution'),
      confirmLabel: t('common.save'),
      onConfirm: ({ reason }) =>
        sendAction({
          path: '/billing-adjustments',
          id,
          action: 'resolve',
          reason,
        }),
    });

  return (
    <Card>
      <ListRow
        isPlain
        leading={<Monogram name={adjustment.clientName} />}
        title={adjustment.clientName}
        subtitle={joinText(
          format.toDate(adjustment.serviceDate),
          adjustment.payerName,
        )}
        onPress={() => navigation.navigate('Shift', { id: adjustment.shiftId })}
      >
        <StatusPill
          label={t(`billing.adjustments.causes.${cause}`)}
          {...causeAppearances[cause]}
        />
      </ListRow>
      <AdjustmentFacts adjustment={adjustment} />
      {cause === 'date_claimed' && !adjustment.resolvedAt && (
        <AppText variant="caption">{t('billing.adjustments.addHint')}</AppText>
      )}
      {adjustment.resolvedAt ? (
        <Banner
          tone="good"
          title={joinText(
            adjustment.resolvedByName,
            format.toDate(adjustment.resolvedAt),
          )}
          message={adjustment.resolution}
        />
      ) : (
        <ButtonRow>
          <Button
            variant="text"
            label={t('billing.adjustments.showCycle')}
            onPress={() =>
              navigation.navigate('BillingCycle', { id: adjustment.cycleId })
            }
          />
          <Button
            variant="secondary"
            label={t('billing.adjustments.resolve')}
            onPress={confirmResolve}
          />
        </ButtonRow>
      )}
    </Card>
  );
};

export default AdjustmentCard;
