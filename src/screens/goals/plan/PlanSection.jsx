import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '../../../../rules/limits';
import { useRecordPages } from '../../../api/recordsApi';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import CardList from '../../../components/common/CardList';
import IconButton from '../../../components/common/IconButton';
import IconText from '../../../components/common/IconText';
import LoadMoreButton from '../../../components/common/LoadMoreButton';
import Section from '../../../components/common/Section';
import { usePermission } from '../../../hooks/useProfile';
import { useClientItems } from '../../clients/useClientItems';
import PlanItemSheet from './PlanItemSheet';

/** A client's goals or tracked behaviors. `planType` is one of `planTypes.js`. */
const PlanSection = ({ planType, clientId, renderDetails }) => {
  const { listName, titleField, appearance } = planType;
  const { t } = useTranslation();
  const canManage = usePermission('goal-manage');
  const [editedItem, setEditedItem] = useState(null);
  const query = useRecordPages({
    path: `/${listName}`,
    clientId,
    limit: limits.maxPageSize,
  });
  const items = useClientItems(query, { clientId, listName });

  const renderItem = item => (
    <Card
      key={item.id}
      title={item[titleField]}
      icon={appearance.icon}
      tone={item.active ? appearance.tone : 'neutral'}
      action={
        canManage && (
          <IconButton
            icon="pencil-outline"
            label={t('goals.editItem', { name: item[titleField] })}
            onPress={() => setEditedItem(item)}
          />
        )
      }
    >
      {item.active ? (
        Boolean(item.instructions) && <AppText>{item.instructions}</AppText>
      ) : (
        <IconText icon="archive-outline" text={t('goals.retired')} />
      )}
      {renderDetails(item)}
    </Card>
  );
  const addButton = (
    <Button
      variant="text"
      icon="plus"
      label={t(`${listName}.add`)}
      onPress={() => setEditedItem({ clientId })}
    />
  );

  return (
    <Section title={t(`${listName}.title`)} action={canManage && addButton}>
      <CardList
        query={query}
        items={items && sortBy(items, item => !item.active)}
        emptyText={t(`${listName}.${canManage ? 'addFirst' : 'none'}`)}
        renderItem={renderItem}
      />
      <LoadMoreButton query={query} />
      {editedItem && (
        <PlanItemSheet
          planType={planType}
          item={editedItem}
          onClose={() => setEditedItem(null)}
        />
      )}
    </Section>
  );
};

export default PlanSection;
