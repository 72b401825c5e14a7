import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdjustmentPages } from '../../../api/billingApi';
import EmptyState from '../../../components/common/EmptyState';
import PagedList from '../../../components/common/PagedList';
import ChoiceField from '../../../components/fields/ChoiceField';
import { billingIcons } from '../icons';
import AdjustmentCard from './AdjustmentCard';

const AdjustmentList = () => {
  const { t } = useTranslation();
  const [resolved, setResolved] = useState(false);
  return (
    <PagedList
      query={useAdjustmentPages({ resolved })}
      header={
        <ChoiceField
          options={[
            { value: false, label: t('billing.adjustments.open') },
            { value: true, label: t('billing.adjustments.resolved') },
          ]}
          value={resolved}
          onChange={setResolved}
        />
      }
      renderItem={adjustment => <AdjustmentCard adjustment={adjustment} />}
      empty={
        <EmptyState
          icon={billingIcons.adjustment}
          title={t('billing.adjustments.emptyTitle')}
          message={t('billing.adjustments.emptyMessage')}
        />
      }
    />
  );
};

export default AdjustmentList;
