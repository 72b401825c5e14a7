import { useTranslation } from 'react-i18next';
import { interfaceLanguages, languageNames } from '../../../../rules/languages';
import Button from '../../../components/common/Button';

const LanguageToggle = () => {
  const { i18n } = useTranslation();
  const otherLanguage = interfaceLanguages.find(
    language => language !== i18n.language,
  );
  return (
    <Button
      variant="text"
      icon="translate"
      label={languageNames[otherLanguage]}
      onPress={() => i18n.changeLanguage(otherLanguage)}
    />
  );
};

export default LanguageToggle;
