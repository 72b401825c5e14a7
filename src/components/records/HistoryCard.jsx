import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Card from '../common/Card';
import Stack from '../common/Stack';

const HistoryCard = ({ record: { history } }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  if (history.length === 0) {
    return null;
  }
  return (
    <Card title={t('records.history')} icon="history" tone="neutral">
      {history.map(({ at, action, staffName, reason, version }, index) => (
        <Stack key={index} gap="none">
          <AppText variant="strong">
            {t(`records.actions.${action}`, { name: staffName })}
          </AppText>
          <AppText variant="caption">{format.toDateTime(at)}</AppText>
          {reason && <AppText>{reason}</AppText>}
          {version && (
            <Banner
              tone="neutral"
              icon="file-check-outline"
              title={t('records.approvedVersion')}
              message={version.narrative}
            />
          )}
        </Stack>
      ))}
    </Card>
  );
};

export default HistoryCard;
