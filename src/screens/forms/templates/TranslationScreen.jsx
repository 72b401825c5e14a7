import { languageNames } from '../../../../rules/languages';
import { useTemplateQuery } from '../../../api/formsApi';
import QueryScreen from '../../../components/common/QueryScreen';
import TranslationEditor from './TranslationEditor';

const TranslationScreen = ({ id, language }) => (
  <QueryScreen title={languageNames[language]} query={useTemplateQuery(id)}>
    {template => (
      <TranslationEditor
        key={language}
        template={template}
        language={language}
      />
    )}
  </QueryScreen>
);

export default TranslationScreen;
