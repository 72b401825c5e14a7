import intersection from 'lodash/intersection';
import xor from 'lodash/xor';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { canGrantPermission } from '../../../../rules/accessChanges';
import {
  allPermissions,
  fixedAdminPermissions,
  permissionGroups,
} from '../../../../rules/permissions';
import AppText from '../../../components/common/AppText';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import CheckboxField from '../../../components/fields/CheckboxField';
import { useProfile } from '../../../hooks/useProfile';
import { palette, space } from '../../../styles/theme';

function canToggle(user, { role, isEditable, savedPermissions }, permission) {
  const isFixed =
    role === 'admin' && fixedAdminPermissions.includes(permission);
  return (
    isEditable &&
    !isFixed &&
    (savedPermissions.includes(permission) ||
      canGrantPermission(user, permission))
  );
}

/**
 * A checkbox for each permission of `group` in each of `columns`, which are
 * `{ role, isEditable, savedPermissions, permissions, onChange }`.
 */
const PermissionGrid = ({ group, columns, renderNote }) => {
  const { t } = useTranslation();
  const { user } = useProfile();
  const hasHeadings = columns.length > 1;

  const renderCheckbox = (column, permission) => (
    <View key={column.role} style={hasHeadings && styles.column}>
      <CheckboxField
        hidesLabel
        label={`${t(`terms.roles.${column.role}`)}: ${t(`admin.permissions.${permission}`)}`}
        disabled={!canToggle(user, column, permission)}
        value={column.permissions.includes(permission)}
        onChange={() =>
          column.onChange(
            intersection(allPermissions, xor(column.permissions, [permission])),
          )
        }
      />
    </View>
  );

  return (
    <Stack gap="none">
      <Row style={styles.header}>
        <Stack fills>
          <AppText role="heading" aria-level={2} variant="heading">
            {t(`admin.roles.groups.${group}`)}
          </AppText>
        </Stack>
        {hasHeadings &&
          columns.map(({ role }) => (
            <AppText
              key={role}
              variant="label"
              isCentered
              style={styles.column}
            >
              {t(`terms.roles.${role}`)}
            </AppText>
          ))}
      </Row>
      {permissionGroups[group].map(permission => (
        <Row key={permission} style={styles.row}>
          <Stack gap="none" fills>
            <AppText variant="strong">
              {t(`admin.permissions.${permission}`)}
            </AppText>
            <AppText variant="caption">
              {t(`admin.permissionHints.${permission}`)}
            </AppText>
            {renderNote?.(permission)}
          </Stack>
          {columns.map(column => renderCheckbox(column, permission))}
        </Row>
      ))}
    </Stack>
  );
};

const styles = StyleSheet.create({
  header: { paddingBottom: space.sm },
  row: {
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: palette.line,
  },
  column: { width: 108 },
});

export default PermissionGrid;
