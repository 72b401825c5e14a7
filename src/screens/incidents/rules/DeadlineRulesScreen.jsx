import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordPages } from '../../../api/recordsApi';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import EmptyState from '../../../components/common/EmptyState';
import PagedList from '../../../components/common/PagedList';
import Row from '../../../components/common/Row';
import Screen from '../../../components/common/Screen';
import Stack from '../../../components/common/Stack';
import DeadlineRuleRow from './DeadlineRuleRow';
import DeadlineRuleSheet from './DeadlineRuleSheet';
import PresetPicker from './PresetPicker';

const DeadlineRulesScreen = () => {
  const { t } = useTranslation();
  const query = useRecordPages({ path: '/deadline-rules' });
  const [editedRule, setEditedRule] = useState(null);

  const header = (
    <Stack>
      <Banner message={t('deadlineRules.intro')} />
      <Row isSpread wraps>
        <PresetPicker />
        <Button
          icon="plus"
          label={t('deadlineRules.add')}
          onPress={() => setEditedRule({})}
        />
      </Row>
    </Stack>
  );

  return (
    <Screen title={t('deadlineRules.title')} scrolls={false}>
      <PagedList
        query={query}
        header={header}
        empty={
          <EmptyState
            icon="timer-alert-outline"
            title={t('deadlineRules.emptyTitle')}
            message={t('deadlineRules.emptyMessage')}
          />
        }
        renderItem={rule => (
          <DeadlineRuleRow rule={rule} onPress={() => setEditedRule(rule)} />
        )}
      />
      {editedRule && (
        <DeadlineRuleSheet
          rule={editedRule}
          onClose={() => setEditedRule(null)}
        />
      )}
    </Screen>
  );
};

export default DeadlineRulesScreen;
