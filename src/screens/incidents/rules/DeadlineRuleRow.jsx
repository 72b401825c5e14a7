import { useTranslation } from 'react-i18next';
import { useDeleteDeadlineRule } from '../../../api/clientRecordApi';
import IconButton from '../../../components/common/IconButton';
import ListRow from '../../../components/common/ListRow';
import StatusPill from '../../../components/common/StatusPill';
import { useConfirmation } from '../../../hooks/useConfirmation';
import SeverityPill from '../components/SeverityPill';
import { useRuleDescription } from './useRuleDescription';

const DeadlineRuleRow = ({ rule, onPress }) => {
  const { t } = useTranslation();
  const askConfirmation = useConfirmation();
  const deleteRule = useDeleteDeadlineRule();
  const { describeLimit, describeTypes } = useRuleDescription();

  const confirmDelete = () =>
    askConfirmation({
      title: t('deadlineRules.deleteTitle'),
      message: t('deadlineRules.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () => deleteRule(rule.id),
    });

  return (
    <ListRow
      title={rule.name}
      subtitle={describeTypes(rule)}
      onPress={onPress}
      action={
        <IconButton
          icon="trash-can-outline"
          label={t('common.removeItem', { name: rule.name })}
          onPress={confirmDelete}
        />
      }
    >
      <StatusPill icon="timer-sand" tone="brand" label={describeLimit(rule)} />
      {rule.severities.map(severity => (
        <SeverityPill key={severity} severity={severity} />
      ))}
      {rule.severities.length === 0 && (
        <StatusPill label={t('deadlineRules.everySeverity')} />
      )}
    </ListRow>
  );
};

export default DeadlineRuleRow;
