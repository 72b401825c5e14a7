import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useVerifiedShareQuery } from '../../../api/evvApi';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import Card from '../../../components/common/Card';
import Columns from '../../../components/common/Columns';
import QueryState from '../../../components/common/QueryState';
import Section from '../../../components/common/Section';
import Stack from '../../../components/common/Stack';
import { useFormatter } from '../../../hooks/useFormatter';
import ShareBar from './ShareBar';
import StaffShareCard from './StaffShareCard';

const VerifiedShareSection = () => {
  const { t } = useTranslation();
  const format = useFormatter();
  const query = useVerifiedShareQuery();
  const [pickedMonth, setPickedMonth] = useState();

  const renderMonths = ({ month: latestMonth, months }) => {
    const workedMonths = months.filter(({ visitCount }) => visitCount > 0);
    if (workedMonths.length === 0) {
      return <Banner tone="neutral" message={t('verifiedShare.empty')} />;
    }
    return (
      <Columns minWidth={300}>
        <Card
          title={t('verifiedShare.byMonth')}
          icon="shield-check-outline"
          tone="good"
        >
          <Stack
            gap="xs"
            role="radiogroup"
            aria-label={t('verifiedShare.byMonth')}
          >
            {workedMonths.reverse().map(counts => (
              <ShareBar
                key={counts.month}
                label={format.toMonth(`${counts.month}-01`)}
                counts={counts}
                isSelected={counts.month === (pickedMonth ?? latestMonth)}
                onPress={() => setPickedMonth(counts.month)}
              />
            ))}
          </Stack>
          <AppText variant="caption">{t('verifiedShare.definition')}</AppText>
        </Card>
        <StaffShareCard month={pickedMonth} />
      </Columns>
    );
  };

  return (
    <Section title={t('verifiedShare.title')}>
      <QueryState query={query}>{renderMonths}</QueryState>
    </Section>
  );
};

export default VerifiedShareSection;
