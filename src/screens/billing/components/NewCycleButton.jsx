import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCyclePages } from '../../../api/billingApi';
import Button from '../../../components/common/Button';
import NewCycleSheet from './NewCycleSheet';

const NewCycleButton = () => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const latestCycle = useCyclePages().data?.items[0];
  return (
    <>
      <Button
        icon="plus"
        label={t('billing.newCycle')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <NewCycleSheet
          latestCycle={latestCycle}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default NewCycleButton;
