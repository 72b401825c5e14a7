import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import CardList from '../../../components/common/CardList';
import Stack from '../../../components/common/Stack';
import { goalAppearance } from '../appearances';
import GoalProgress from './GoalProgress';
import { useRecentTrends } from './useRecentTrends';

const GoalProgressCard = ({ client }) => {
  const { t } = useTranslation();
  const query = useRecentTrends(client.id);
  return (
    <Card
      title={t('goals.title')}
      {...goalAppearance}
      action={<AppText variant="caption">{t('periods.thirtyDays')}</AppText>}
    >
      <CardList
        query={query}
        items={query.data?.goals.filter(goal => goal.active)}
        emptyText={t('goals.none')}
        renderItem={goal => (
          <Stack key={goal.id} gap="xs">
            <AppText variant="strong">{goal.outcome}</AppText>
            <GoalProgress figures={goal} />
          </Stack>
        )}
      />
    </Card>
  );
};

export default GoalProgressCard;
