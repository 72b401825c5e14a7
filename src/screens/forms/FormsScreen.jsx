import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Tabs from '../../components/common/Tabs';
import { toOptions } from '../../components/fields/options';
import { usePermission } from '../../hooks/useProfile';
import FormList from './filling/FormList';
import TemplateList from './templates/TemplateList';
import WorkflowList from './workflows/WorkflowList';

const listsByTab = {
  workflows: WorkflowList,
  forms: FormList,
  templates: TemplateList,
};

const FormsScreen = ({ tab, status }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tabs = usePermission('form-manage')
    ? ['workflows', 'forms', 'templates']
    : ['forms', 'templates'];
  const shownTab = tabs.includes(tab) ? tab : tabs[0];
  const List = listsByTab[shownTab];

  return (
    <List
      title={t('forms.title')}
      status={status}
      toolbar={
        <Tabs
          options={toOptions(t, 'forms.tabs', tabs)}
          value={shownTab}
          onChange={value =>
            navigation.setParams({ tab: value, status: undefined })
          }
        />
      }
    />
  );
};

export default FormsScreen;
