import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { isAccurateFix, isTooFar } from '../../../../rules/location';
import { reasonBodySchema } from '../../../../rules/schemas/common';
import Button from '../../../components/common/Button';
import Screen from '../../../components/common/Screen';
import FormField from '../../../components/fields/FormField';
import { useFieldData } from '../../../hooks/useFieldData';
import { useNow, useToday } from '../../../hooks/useNow';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { locateFix } from '../../../sync/shiftWrites';
import { useLocationFix } from '../useLocationFix';
import { useShiftActions } from '../useShiftActions';
import LocationCheck from './LocationCheck';
import ManualVisitSheet from './ManualVisitSheet';
import VisitHeaderCard from './VisitHeaderCard';

const ClockInForm = ({ visit, occurrence }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clockIn } = useShiftActions();
  const [isManual, setIsManual] = useState(false);
  const isPastPlannedEnd = useNow() >= occurrence?.end;
  const isFromEarlierDay = useToday() > occurrence?.endDate;
  const fix = useLocationFix();
  const nearest = locateFix(useFieldData().data, visit, fix);
  const hasGoodFix = fix !== null && isAccurateFix(fix);
  const needsReason = !isFromEarlierDay && hasGoodFix && isTooFar(nearest);
  const form = useValidatedForm({
    schema: needsReason ? reasonBodySchema : z.object({}),
  });

  const submit = form.createSubmitHandler(async ({ reason }) => {
    const shift = await clockIn(visit, { fix, reason });
    navigation.replace('ActiveShift', { id: shift.id });
  });

  const manualButton = (
    <Button
      variant={isFromEarlierDay ? 'primary' : 'text'}
      icon="pencil-outline"
      label={t('manualVisit.title')}
      onPress={() => setIsManual(true)}
    />
  );

  return (
    <Screen
      title={t('shifts.start')}
      footer={
        isFromEarlierDay ? (
          manualButton
        ) : (
          <Button
            icon="play"
            label={t('shifts.clockIn')}
            disabled={!hasGoodFix}
            onPress={submit}
          />
        )
      }
    >
      <VisitHeaderCard visit={visit} occurrence={occurrence} />
      {!isFromEarlierDay && <LocationCheck fix={fix} nearest={nearest} />}
      {needsReason && (
        <FormField
          form={form}
          name="reason"
          label={t('shifts.distanceReason')}
          rows={2}
        />
      )}
      {!isFromEarlierDay &&
        (!hasGoodFix || !occurrence || isPastPlannedEnd) &&
        manualButton}
      {isManual && (
        <ManualVisitSheet
          visits={[visit]}
          plannedTimes={isPastPlannedEnd ? occurrence : null}
          onClose={() => setIsManual(false)}
        />
      )}
    </Screen>
  );
};

export default ClockInForm;
