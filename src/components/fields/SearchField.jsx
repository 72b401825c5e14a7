import { useTranslation } from 'react-i18next';
import { limits } from '../../../rules/limits';
import IconButton from '../common/IconButton';
import TextField from './TextField';

/** `search` comes from `useSearchText`. */
const SearchField = ({ search: { text, setText }, placeholder, ...props }) => {
  const { t } = useTranslation();
  const label = placeholder ?? t('common.search');
  return (
    <TextField
      icon="magnify"
      aria-label={label}
      placeholder={label}
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={limits.nameLength}
      value={text}
      onChange={setText}
      accessory={
        text !== '' && (
          <IconButton
            icon="close"
            label={t('common.clearSearch')}
            onPress={() => setText('')}
          />
        )
      }
      {...props}
    />
  );
};

export default SearchField;
