import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import StatusPill from '../../../components/common/StatusPill';
import { useFormatter } from '../../../hooks/useFormatter';
import { palette, space } from '../../../styles/theme';
import { joinLines } from '../../../utils/joinText';

const appearances = {
  pending: { icon: 'clock-outline', tone: 'notice' },
  confirmed: { icon: 'check-circle-outline', tone: 'good' },
  declined: { icon: 'close-circle-outline', tone: 'bad' },
  replaced: { icon: 'swap-horizontal', tone: 'neutral' },
};

const CorrectionEntry = ({ correction }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const { status, clockInAt, clockOutAt, decidedAt } = correction;
  const describeTime = (key, at) =>
    at && t(key, { time: `${format.toDay(at)}, ${format.toTime(at)}` });

  return (
    <Stack gap="xs" style={styles.entry}>
      <Row>
        <StatusPill
          label={t(`corrections.statuses.${status}`)}
          {...appearances[status]}
        />
      </Row>
      <AppText variant="strong">
        {joinLines(
          describeTime('corrections.startedAt', clockInAt),
          describeTime('corrections.endedAt', clockOutAt),
        )}
      </AppText>
      <AppText>{correction.reason}</AppText>
      <AppText variant="caption">
        {joinLines(
          t('corrections.requestedBy', {
            name: correction.requesterName,
            time: format.toDateTime(correction.requestedAt),
          }),
          decidedAt &&
            t(`corrections.${status}By`, {
              name: correction.deciderName,
              time: format.toDateTime(decidedAt),
            }),
        )}
      </AppText>
      {Boolean(correction.declineReason) && (
        <Banner tone="bad" message={correction.declineReason} />
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  entry: { paddingTop: space.md, borderTopWidth: 1, borderColor: palette.line },
});

export default CorrectionEntry;
