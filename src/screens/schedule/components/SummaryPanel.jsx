import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { summarizeSchedule } from '../../../../rules/scheduleSummary';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import Columns from '../../../components/common/Columns';
import Icon from '../../../components/common/Icon';
import IconTile from '../../../components/common/IconTile';
import Stack from '../../../components/common/Stack';
import Touchable from '../../../components/common/Touchable';
import { useFormatter } from '../../../hooks/useFormatter';
import { usePreference } from '../../../hooks/usePreference';
import { sizes, space } from '../../../styles/theme';
import { describeHours } from '../describeHours';
import HoursList from './HoursList';

const SummaryPanel = ({ occurrences }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const [isExpanded, setIsExpanded] = usePreference(
    'isScheduleSummaryExpanded',
    false,
  );
  const summary = useMemo(() => summarizeSchedule(occurrences), [occurrences]);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <IconTile icon="chart-box-outline" />
        <Stack gap="none" fills>
          <AppText variant="heading">{t('schedule.summary')}</AppText>
          <AppText variant="caption">
            {describeHours({ t, format }, summary)}
          </AppText>
        </Stack>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={24} />
      </Touchable>
      {isExpanded && (
        <Columns minWidth={260} gap="xl">
          <HoursList
            title={t('schedule.byClient')}
            entries={summary.byClient}
          />
          <HoursList
            title={t('schedule.byService')}
            entries={summary.byService}
          />
        </Columns>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: space.md },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.touchTarget,
  },
});

export default SummaryPanel;
