import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useVerifiedShareQuery } from '../../../api/evvApi';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import QueryState from '../../../components/common/QueryState';
import Stack from '../../../components/common/Stack';
import ShareBar from './ShareBar';

const PAGE_SIZE = 5;

/** Lists the lowest shares first. With no `month` it shows the latest one. */
const StaffShareCard = ({ month }) => {
  const { t } = useTranslation();
  const query = useVerifiedShareQuery(month);
  const [shownCount, setShownCount] = useState(PAGE_SIZE);

  const renderStaff = ({ staff }) => (
    <Stack gap="xs">
      {staff.slice(0, shownCount).map(counts => (
        <ShareBar
          key={counts.staffId}
          label={counts.staffName}
          counts={counts}
        />
      ))}
      {staff.length > shownCount && (
        <Button
          variant="text"
          label={t('common.showMore')}
          onPress={() => setShownCount(shownCount * 4)}
        />
      )}
    </Stack>
  );

  return (
    <Card title={t('verifiedShare.byStaff')} icon="account-outline" tone="good">
      <QueryState query={query}>{renderStaff}</QueryState>
    </Card>
  );
};

export default StaffShareCard;
