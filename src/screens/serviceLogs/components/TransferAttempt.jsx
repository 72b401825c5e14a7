import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import IconTile from '../../../components/common/IconTile';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import { useFormatter } from '../../../hooks/useFormatter';
import { palette, space } from '../../../styles/theme';
import { joinText } from '../../../utils/joinText';

/** Says what happened in plain words, with the aggregator's own message beneath. */
const TransferAttempt = ({ attempt, number }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const { at, kind, result, cause, message } = attempt;
  const isAccepted = result === 'accepted';

  return (
    <Row gap="md" style={styles.attempt}>
      <IconTile
        icon={isAccepted ? 'check' : 'close'}
        tone={isAccepted ? 'good' : 'bad'}
        size={34}
      />
      <Stack gap="none" fills>
        <AppText variant="strong">
          {t(`transfer.attempts.${result}`, { number })}
        </AppText>
        <AppText variant="caption">
          {joinText(t(`transfer.kinds.${kind}`), format.toDateTime(at))}
        </AppText>
        {cause && <AppText>{t(`transfer.causes.${cause}`)}</AppText>}
        {Boolean(message) && (
          <AppText variant="caption" selectable style={styles.message}>
            {message}
          </AppText>
        )}
      </Stack>
    </Row>
  );
};

const styles = StyleSheet.create({
  attempt: { alignItems: 'flex-start' },
  message: {
    marginTop: space.xs,
    paddingLeft: space.sm,
    borderLeftWidth: 3,
    borderColor: palette.line,
  },
});

export default TransferAttempt;
