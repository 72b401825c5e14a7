import without from 'lodash/without';
import NotificationsCard from '../components/NotificationsCard';

const NotificationsField = ({ clientId, value, onChange }) => (
  <NotificationsCard
    clientId={clientId}
    notifications={value}
    onAdd={notification => onChange([...value, notification])}
    onRemove={notification => onChange(without(value, notification))}
  />
);

export default NotificationsField;
