import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { canChangeRoleDefaults } from '../../../../rules/accessChanges';
import { permissionGroups, staffRoles } from '../../../../rules/permissions';
import { roleGridSchema } from '../../../../rules/schemas/staff';
import { useUpdateRole } from '../../../api/adminApi';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Screen from '../../../components/common/Screen';
import Tabs from '../../../components/common/Tabs';
import { toOptions } from '../../../components/fields/options';
import { useConflictPrompt } from '../../../hooks/useConflictPrompt';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useLayout } from '../../../hooks/useLayout';
import { useNotifier } from '../../../hooks/useNotifier';
import { useProfile } from '../../../hooks/useProfile';
import { useServices } from '../../../hooks/useServices';
import ExceptionsCard from './ExceptionsCard';
import PermissionGrid from './PermissionGrid';

const MIN_GRID_WIDTH = 640;

const RolesForm = ({ savedRoles }) => {
  const { t } = useTranslation();
  const { user } = useProfile();
  const { sessions } = useServices();
  const { notifySuccess } = useNotifier();
  const saveEdit = useConflictPrompt();
  const updateRole = useUpdateRole();
  const fitsAllRoles = useLayout().contentWidth >= MIN_GRID_WIDTH;
  const [shownRole, setShownRole] = useState(staffRoles[0]);
  const defaultValues = useMemo(
    () =>
      Object.fromEntries(
        savedRoles.map(({ role, permissions }) => [role, permissions]),
      ),
    [savedRoles],
  );
  const form = useDraftForm({
    draftKey: 'roles',
    schema: roleGridSchema,
    defaultValues,
    // Every field is a role, so nothing is kept on the device.
    transientFields: staffRoles,
  });
  const values = useWatch({ control: form.control });

  const save = form.createSubmitHandler(async (grid, { changes, base }) => {
    for (const [role, permissions] of Object.entries(changes)) {
      await saveEdit(body => updateRole({ id: role, ...body }), {
        changes: { permissions },
        base: { permissions: base[role] },
      });
    }
    notifySuccess(t('common.saved'));
    await sessions.reloadProfile();
  });

  const columns = (fitsAllRoles ? staffRoles : [shownRole]).map(role => ({
    role,
    isEditable: canChangeRoleDefaults(user, role),
    savedPermissions: defaultValues[role],
    permissions: values[role],
    onChange: permissions => form.setValue(role, permissions),
  }));

  return (
    <Screen
      title={t('admin.roles.title')}
      isWide
      toolbar={
        !fitsAllRoles && (
          <Tabs
            options={toOptions(t, 'terms.roles', staffRoles)}
            value={shownRole}
            onChange={setShownRole}
          />
        )
      }
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <AppText tone="neutral">{t('admin.roles.introduction')}</AppText>
      {Object.keys(permissionGroups).map(group => (
        <Card key={group}>
          <PermissionGrid group={group} columns={columns} />
        </Card>
      ))}
      <ExceptionsCard />
    </Screen>
  );
};

export default RolesForm;
