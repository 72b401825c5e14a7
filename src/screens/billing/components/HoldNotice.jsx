import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  releasableHoldCodes,
  unclaimableHoldCodes,
} from '../../../../rules/billing/holds';
import { useCreateResource } from '../../../api/resourceApi';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import Stack from '../../../components/common/Stack';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useProfile } from '../../../hooks/useProfile';
import { holdFixes } from '../holdFixes';

/** Says why `visit` is held, and offers the fix and a release. */
const HoldNotice = ({ visit, code }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useProfile();
  const askConfirmation = useConfirmation();
  const createResource = useCreateResource();
  const { icon, getFix } = holdFixes[code];
  const fix = getFix(visit, user);

  const describeHold = () => {
    switch (code) {
      case 'no_approved_log':
        return t(`billing.logStatuses.${visit.logStatus}`);
      case 'evv_not_accepted':
        return t(`billing.evvStatuses.${visit.evvStatus}`);
      case 'missing_client_data':
        return visit.missingClientFields
          .map(field => t(`billing.clientFields.${field}`))
          .join(', ');
      default:
        return t(`billing.holdHints.${code}`);
    }
  };

  const confirmRelease = () =>
    askConfirmation({
      title: t('billing.releaseTitle'),
      message: unclaimableHoldCodes.includes(code)
        ? t('billing.releaseCsvOnly')
        : t('billing.releaseMessage'),
      reasonLabel: t('terms.labels.reason'),
      confirmLabel: t('billing.release'),
      onConfirm: ({ reason }) =>
        createResource({
          url: `/shifts/${visit.id}/hold-releases`,
          data: { code, reason },
        }),
    });

  return (
    <Stack gap="sm">
      <Banner
        tone="caution"
        icon={icon}
        title={t(`billing.holds.${code}`)}
        message={describeHold()}
      />
      <ButtonRow>
        {releasableHoldCodes.includes(code) && (
          <Button
            variant="text"
            label={t('billing.release')}
            onPress={confirmRelease}
          />
        )}
        <Button
          variant="secondary"
          label={t(fix.labelKey)}
          onPress={() => navigation.navigate(fix.screen, fix.params)}
        />
      </ButtonRow>
    </Stack>
  );
};

export default HoldNotice;
