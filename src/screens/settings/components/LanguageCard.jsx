import { useTranslation } from 'react-i18next';
import { interfaceLanguages } from '../../../../rules/languages';
import Card from '../../../components/common/Card';
import ChoiceField from '../../../components/fields/ChoiceField';
import { toLanguageOptions } from '../../../components/fields/options';
import { useAction } from '../../../hooks/useAction';
import { useWorkspace } from '../../../hooks/useWorkspace';

const options = toLanguageOptions(interfaceLanguages);

const LanguageCard = () => {
  const { t, i18n } = useTranslation();
  const { outbox, localValues } = useWorkspace();
  const [changeLanguage] = useAction(async language => {
    await i18n.changeLanguage(language);
    await localValues.set('language', language);
    await outbox.enqueue({
      label: { key: 'language' },
      request: { method: 'PATCH', url: '/me', data: { language } },
    });
  });

  return (
    <Card title={t('settings.language')} icon="translate">
      <ChoiceField
        options={options}
        value={i18n.language}
        onChange={changeLanguage}
      />
    </Card>
  );
};

export default LanguageCard;
