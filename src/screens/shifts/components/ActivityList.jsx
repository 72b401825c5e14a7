import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import IconTile from '../../../components/common/IconTile';
import ListRow from '../../../components/common/ListRow';
import SyncPill from '../../../components/common/SyncPill';
import { useFormatter } from '../../../hooks/useFormatter';
import { activityIcons } from '../activityIcons';

const ActivityList = ({ activities }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  return activities.map(activity => (
    <ListRow
      key={activity.id}
      isPlain
      leading={
        <IconTile icon={activityIcons[activity.type]} tone="notice" size={36} />
      }
      title={t(`terms.activityTypes.${activity.type}`)}
      subtitle={activity.note}
      trailing={
        <AppText variant="caption">{format.toTime(activity.at)}</AppText>
      }
    >
      {activity.syncState && <SyncPill record={activity} />}
    </ListRow>
  ));
};

export default ActivityList;
