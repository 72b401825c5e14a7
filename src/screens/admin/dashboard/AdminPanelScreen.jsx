import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { invalidateServerData } from '../../../api/api';
import Screen from '../../../components/common/Screen';
import Slot from '../../../components/common/Slot';
import Stack from '../../../components/common/Stack';
import { usePermission, useProfile } from '../../../hooks/useProfile';
import AttentionSection from './AttentionSection';
import QuickActionsSection from './QuickActionsSection';
import SetupChecklist from './SetupChecklist';

const AdminPanelScreen = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { organization } = useProfile();
  const canSetUp = usePermission('organization-manage');

  return (
    <Screen
      title={t('navigation.adminPanel')}
      subtitle={organization.name}
      isWide
      onRefresh={() => dispatch(invalidateServerData())}
    >
      <Stack gap="xl">
        <QuickActionsSection />
        {canSetUp && <SetupChecklist />}
        <AttentionSection />
        <Slot name="admin.dashboard" />
      </Stack>
    </Screen>
  );
};

export default AdminPanelScreen;
