import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import PermissionsSheet from '../roles/PermissionsSheet';

const PermissionsButton = ({ member }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="tune-variant"
        label={t('admin.staff.adjustPermissions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PermissionsSheet member={member} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
};

export default PermissionsButton;
