import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordPages } from '../../../api/recordsApi';
import { useDeleteResource } from '../../../api/resourceApi';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import EmptyState from '../../../components/common/EmptyState';
import IconButton from '../../../components/common/IconButton';
import PagedList from '../../../components/common/PagedList';
import Screen from '../../../components/common/Screen';
import { useConfirmation } from '../../../hooks/useConfirmation';
import DeadlineRuleRow from './DeadlineRuleRow';
import DeadlineRuleSheet from './DeadlineRuleSheet';
import PresetSheet from './PresetSheet';

const DeadlineRulesScreen = () => {
  const { t } = useTranslation();
  const askConfirmation = useConfirmation();
  const query = useRecordPages({ path: '/deadline-rules' });
  const deleteResource = useDeleteResource();
  const [editedRule, setEditedRule] = useState(null);
  const [showsPresets, setShowsPresets] = useState(false);

  const confirmDelete = rule =>
    askConfirmation({
      title: t('deadlineRules.deleteTitle'),
      message: t('deadlineRules.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () => deleteResource(`/deadline-rules/${rule.id}`),
    });
  const renderRule = rule => (
    <DeadlineRuleRow
      rule={rule}
      onPress={() => setEditedRule(rule)}
      action={
        <IconButton
          icon="trash-can-outline"
          label={t('common.removeItem', { name: rule.name })}
          onPress={() => confirmDelete(rule)}
        />
      }
    />
  );
  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('deadlineRules.usePreset')}
        onPress={() => setShowsPresets(true)}
      />
      <Button
        label={t('deadlineRules.add')}
        onPress={() => setEditedRule({})}
      />
    </ButtonRow>
  );

  return (
    <Screen title={t('deadlineRules.title')} scrolls={false} footer={footer}>
      <PagedList
        query={query}
        header={<Banner message={t('deadlineRules.intro')} />}
        empty={
          <EmptyState
            icon="timer-alert-outline"
            title={t('deadlineRules.emptyTitle')}
            message={t('deadlineRules.emptyMessage')}
          />
        }
        renderItem={renderRule}
      />
      {editedRule && (
        <DeadlineRuleSheet
          rule={editedRule}
          onClose={() => setEditedRule(null)}
        />
      )}
      {showsPresets && (
        <PresetSheet
          storedRules={query.data?.items ?? []}
          onClose={() => setShowsPresets(false)}
        />
      )}
    </Screen>
  );
};

export default DeadlineRulesScreen;
