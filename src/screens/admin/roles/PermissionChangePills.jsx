import { useTranslation } from 'react-i18next';
import StatusPill from '../../../components/common/StatusPill';

const tonesByChange = { granted: 'good', revoked: 'bad' };

/** `changes` has the lists of permissions `granted` and `revoked`. */
const PermissionChangePills = ({ changes }) => {
  const { t } = useTranslation();
  return Object.entries(tonesByChange).flatMap(([change, tone]) =>
    changes[change].map(permission => (
      <StatusPill
        key={permission}
        tone={tone}
        label={t(`admin.roles.${change}`, {
          permission: t(`admin.permissions.${permission}`),
        })}
      />
    )),
  );
};

export default PermissionChangePills;
