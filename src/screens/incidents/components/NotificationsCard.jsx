import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_INCIDENT_LIST_LENGTH } from '../../../../rules/schemas/incidents';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import { useFormatter } from '../../../hooks/useFormatter';
import NotificationSheet from './NotificationSheet';
import RemovableRow from './RemovableRow';

/** Who was told, and when. `onAdd` and `onRemove` are each optional. */
const NotificationsCard = ({ clientId, notifications, onAdd, onRemove }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Card
      title={t('incidentTerms.labels.notifications')}
      icon="phone-outgoing-outline"
      tone="notice"
    >
      {notifications.map((notification, index) => (
        <RemovableRow
          key={index}
          title={notification.name}
          subtitle={format.toDateTime(notification.at)}
          onRemove={onRemove && (() => onRemove(notification))}
        />
      ))}
      {notifications.length === 0 && (
        <AppText tone="neutral">{t('incidents.nobodyTold')}</AppText>
      )}
      {onAdd && notifications.length < MAX_INCIDENT_LIST_LENGTH && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('incidents.addNotification')}
          onPress={() => setIsAdding(true)}
        />
      )}
      {isAdding && (
        <NotificationSheet
          clientId={clientId}
          onAdd={onAdd}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Card>
  );
};

export default NotificationsCard;
