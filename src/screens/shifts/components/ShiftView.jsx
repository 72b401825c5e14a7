import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isCancelled, isConfirmable } from '../../../../rules/shiftReview';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import Card from '../../../components/common/Card';
import Screen from '../../../components/common/Screen';
import { useFormatter } from '../../../hooks/useFormatter';
import { useProfile } from '../../../hooks/useProfile';
import { joinText } from '../../../utils/joinText';
import RefusalBanner from '../../settings/components/RefusalBanner';
import ActivityList from './ActivityList';
import AdoptLocationBanner from './AdoptLocationBanner';
import CancelVisitSheet from './CancelVisitSheet';
import CorrectionEntry from './CorrectionEntry';
import CorrectionSheet from './CorrectionSheet';
import LocationCard from './LocationCard';
import OverlapsCard from './OverlapsCard';
import ShiftLogRow from './ShiftLogRow';
import ShiftPills from './ShiftPills';
import VisitFactsCard from './VisitFactsCard';
import VisitReviewSheet from './VisitReviewSheet';

/** The device's own copy of `shift` lacks what only the server's read adds. */
const ShiftView = ({ shift }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const isOwn = useProfile().user.id === shift.staffId;
  const [openSheet, setOpenSheet] = useState(null);
  const { canReview, activities = [], adoptableAddresses = [] } = shift;
  const awaitsDecision = shift.hasPendingCorrection || isConfirmable(shift);
  const closeSheet = () => setOpenSheet(null);

  const footer = (isOwn || canReview) && (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t(isOwn ? 'corrections.ask' : 'corrections.correct')}
        onPress={() => setOpenSheet('correction')}
      />
      {canReview && awaitsDecision && (
        <Button
          label={t('visitReview.review')}
          onPress={() => setOpenSheet('review')}
        />
      )}
    </ButtonRow>
  );

  return (
    <Screen
      title={shift.clientName}
      subtitle={joinText(t('shifts.visit'), format.toDate(shift.serviceDate))}
      footer={footer}
    >
      <RefusalBanner recordIds={[shift.id]} />
      <VisitFactsCard shift={shift}>
        <ShiftPills shift={shift} />
      </VisitFactsCard>
      {adoptableAddresses.map(address => (
        <AdoptLocationBanner
          key={address.index}
          shift={shift}
          address={address}
        />
      ))}
      {shift.overlaps?.length > 0 && <OverlapsCard overlaps={shift.overlaps} />}
      {shift.corrections.length > 0 && (
        <Card title={t('terms.labels.corrections')} icon="clock-edit-outline">
          {shift.corrections.map(correction => (
            <CorrectionEntry key={correction.id} correction={correction} />
          ))}
        </Card>
      )}
      <ShiftLogRow shift={shift} isOwn={isOwn} />
      <LocationCard shift={shift} />
      {activities.length > 0 && (
        <Card title={t('terms.labels.activities')}>
          <ActivityList activities={activities} />
        </Card>
      )}
      {canReview && !isCancelled(shift) && (
        <Button
          variant="danger"
          icon="cancel"
          label={t('corrections.cancelVisit')}
          onPress={() => setOpenSheet('cancellation')}
        />
      )}
      {openSheet === 'correction' && (
        <CorrectionSheet shift={shift} onClose={closeSheet} />
      )}
      {openSheet === 'review' && (
        <VisitReviewSheet shift={shift} onClose={closeSheet} />
      )}
      {openSheet === 'cancellation' && (
        <CancelVisitSheet shift={shift} onClose={closeSheet} />
      )}
    </Screen>
  );
};

export default ShiftView;
