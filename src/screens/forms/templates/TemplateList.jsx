import { useTranslation } from 'react-i18next';
import { useTemplatePages } from '../../../api/formsApi';
import { usePermission } from '../../../hooks/useProfile';
import { useSearchText } from '../../../hooks/useSearchText';
import SearchableList from '../components/SearchableList';
import { templateType } from '../recordTypes';
import TemplateDetail from './TemplateDetail';
import TemplateRow from './TemplateRow';

const TemplateList = ({ title, toolbar }) => {
  const { t } = useTranslation();
  const search = useSearchText();
  const mayEdit = usePermission('template-manage');
  const query = useTemplatePages({
    q: search.q,
    ...(!mayEdit && { active: true }),
  });

  return (
    <SearchableList
      title={title ?? t('templates.title')}
      toolbar={toolbar}
      icon={templateType.icon}
      query={query}
      search={search}
      creation={
        mayEdit && { screen: 'TemplateEditor', label: t('templates.new') }
      }
      empty={{ title: t('templates.empty'), message: t('templates.emptyHint') }}
      detailScreen="Template"
      DetailComponent={TemplateDetail}
      renderRow={(template, rowProps) => (
        <TemplateRow template={template} {...rowProps} />
      )}
    />
  );
};

export default TemplateList;
