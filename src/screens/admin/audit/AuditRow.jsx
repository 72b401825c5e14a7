import uniq from 'lodash/uniq';
import { useTranslation } from 'react-i18next';
import IconTile from '../../../components/common/IconTile';
import ListRow from '../../../components/common/ListRow';
import Monogram from '../../../components/common/Monogram';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinLines, joinText } from '../../../utils/joinText';
import PermissionChangePills from '../roles/PermissionChangePills';

const noticeFlags = ['selfApproved', 'imported', 'dryRun'];

const listLabelKeys = field => [
  `admin.fields.${field}`,
  `billingProfile.fields.${field}`,
  `authorizations.fields.${field}`,
  'admin.audit.otherFields',
];

const AuditRow = ({ entry }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const { staffName, details } = entry;
  const changedFields = entry.action.endsWith('.update')
    ? uniq(entry.fields.map(field => t(listLabelKeys(field))))
    : [];
  const notices = [
    ...noticeFlags
      .filter(flag => details[flag])
      .map(flag => t(`admin.audit.${flag}`)),
    details.active === false && t('admin.staff.statuses.deactivated'),
    details.active === true && t('admin.audit.reactivated'),
  ];
  const subtitle = joinLines(
    joinText(
      entry.clientName,
      entry.subjectName,
      details.granted && t(`terms.roles.${details.role}`),
      ...notices,
    ),
    changedFields.length > 0 &&
      t('admin.audit.changed', { fields: changedFields.join(', ') }),
    t('admin.audit.byline', {
      name: staffName ?? t('admin.audit.system'),
      time: format.toDateTime(entry.createdAt),
    }),
  );

  return (
    <ListRow
      leading={
        staffName ? (
          <Monogram name={staffName} />
        ) : (
          <IconTile icon="cog-outline" tone="neutral" />
        )
      }
      title={entry.description}
      subtitle={subtitle}
    >
      {details.granted && <PermissionChangePills changes={details} />}
    </ListRow>
  );
};

export default AuditRow;
