import { useTranslation } from 'react-i18next';
import { limits } from '../../../../rules/limits';
import Card from '../../../components/common/Card';
import EmptyState from '../../../components/common/EmptyState';
import IconTile from '../../../components/common/IconTile';
import ListRow from '../../../components/common/ListRow';

const topicIcons = {
  columns: 'table-column',
  caseloads: 'account-switch-outline',
  repeats: 'content-duplicate',
};

const ImportGuide = ({ kind }) => {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon="file-table-outline"
        title={t('imports.guideTitle')}
        message={t('imports.guideMessage', { rowCount: limits.importRows })}
      />
      <Card>
        {Object.entries(topicIcons).map(([topic, icon]) => (
          <ListRow
            key={topic}
            isPlain
            leading={<IconTile icon={icon} />}
            title={t(`imports.topics.${topic}`)}
            subtitle={t(`imports.${kind}.${topic}`)}
          />
        ))}
      </Card>
    </>
  );
};

export default ImportGuide;
