import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import { useFieldData } from '../../../hooks/useFieldData';
import { lazyWithPreload } from '../../../navigation/preloadedComponents';

const UnscheduledVisitSheet = lazyWithPreload(
  () => import('./UnscheduledVisitSheet'),
);

const UnscheduledVisitButton = () => {
  const { t } = useTranslation();
  const { data: fieldData } = useFieldData();
  const [isOpen, setIsOpen] = useState(false);
  if (!fieldData?.clients.length) {
    return null;
  }
  return (
    <>
      <Button
        variant="secondary"
        icon="plus"
        label={t('shifts.startUnscheduled')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <UnscheduledVisitSheet
          fieldData={fieldData}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default UnscheduledVisitButton;
