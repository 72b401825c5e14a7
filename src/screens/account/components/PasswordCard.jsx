import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconTile from '../../../components/common/IconTile';
import ListRow from '../../../components/common/ListRow';
import PasswordChangeSheet from './PasswordChangeSheet';

const PasswordCard = () => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon="key-outline" />}
        title={t('account.changePassword')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PasswordChangeSheet onClose={() => setIsOpen(false)} />}
    </>
  );
};

export default PasswordCard;
