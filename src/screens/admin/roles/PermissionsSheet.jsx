import xor from 'lodash/xor';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canChangeAccess } from '../../../../rules/accessChanges';
import { permissionGroups } from '../../../../rules/permissions';
import { useRolesQuery, useUpdateMember } from '../../../api/adminApi';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import Sheet from '../../../components/common/Sheet';
import { useConflictPrompt } from '../../../hooks/useConflictPrompt';
import { useNotifier } from '../../../hooks/useNotifier';
import { useProfile } from '../../../hooks/useProfile';
import { useServices } from '../../../hooks/useServices';
import PermissionGrid from './PermissionGrid';

/** Edits one person's exceptions to their role's permissions. */
const PermissionsSheet = ({ member, onClose }) => {
  const { t } = useTranslation();
  const { user } = useProfile();
  const { sessions } = useServices();
  const { notifySuccess } = useNotifier();
  const saveEdit = useConflictPrompt();
  const updateMember = useUpdateMember();
  const [savedPermissions] = useState(member.permissions);
  const [permissions, setPermissions] = useState(savedPermissions);
  const { id, role } = member;
  const defaults =
    useRolesQuery().data?.items.find(item => item.role === role).permissions ??
    permissions;
  const isEditable = canChangeAccess(user, member);
  const columns = [
    {
      role,
      isEditable,
      savedPermissions,
      permissions,
      onChange: setPermissions,
    },
  ];
  const exceptions = xor(permissions, defaults);

  const save = async () => {
    await saveEdit(body => updateMember({ id, ...body }), {
      changes: { permissions },
      base: { permissions: savedPermissions },
    });
    notifySuccess(t('common.saved'));
    onClose();
    await sessions.reloadProfile();
  };
  const renderNote = permission =>
    exceptions.includes(permission) && (
      <AppText variant="small" tone="caution">
        {t('admin.roles.differsFromRole')}
      </AppText>
    );

  const footer = (
    <ButtonRow>
      <Button
        variant="text"
        label={t('admin.roles.reset')}
        disabled={exceptions.length === 0}
        onPress={() => setPermissions(defaults)}
      />
      <Button label={t('common.save')} onPress={save} />
    </ButtonRow>
  );

  return (
    <Sheet
      title={member.displayName}
      footer={isEditable && footer}
      onClose={onClose}
    >
      {!isEditable && <Banner message={t('admin.roles.notEditable')} />}
      {Object.keys(permissionGroups).map(group => (
        <PermissionGrid
          key={group}
          group={group}
          columns={columns}
          renderNote={renderNote}
        />
      ))}
    </Sheet>
  );
};

export default PermissionsSheet;
