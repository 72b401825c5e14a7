import { useTranslation } from 'react-i18next';
import { ANY_STAFF } from '../../../rules/permissions';
import Columns from '../../components/common/Columns';
import ListRow from '../../components/common/ListRow';
import Monogram from '../../components/common/Monogram';
import Screen from '../../components/common/Screen';
import Slot from '../../components/common/Slot';
import Stack from '../../components/common/Stack';
import { useOutboxItems } from '../../hooks/useOutbox';
import { usePermission, useProfile } from '../../hooks/useProfile';
import { joinLines } from '../../utils/joinText';
import LanguageCard from './components/LanguageCard';
import LockCard from './components/LockCard';
import QueueCard from './components/QueueCard';
import SessionActions from './components/SessionActions';
import StaffSessionActions from './components/StaffSessionActions';

const SettingsScreen = () => {
  const { t } = useTranslation();
  const { user } = useProfile();
  const isStaff = usePermission(ANY_STAFF);
  const hasRefusal = useOutboxItems().pending.some(item => item.refusal);

  return (
    <Screen title={t('settings.title')} isWide>
      <Columns minWidth={340} gap="lg">
        <Stack gap="lg">
          <ListRow
            leading={<Monogram name={user.displayName} size={52} />}
            title={user.displayName}
            subtitle={joinLines(t(`terms.roles.${user.role}`), user.email)}
          />
          {(isStaff || hasRefusal) && <QueueCard />}
          <LanguageCard />
        </Stack>
        <Stack gap="lg">
          <LockCard isStaff={isStaff} />
          <Slot name="settings.section" />
          {isStaff ? <StaffSessionActions /> : <SessionActions />}
        </Stack>
      </Columns>
    </Screen>
  );
};

export default SettingsScreen;
