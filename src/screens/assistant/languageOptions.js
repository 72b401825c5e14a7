import { contentLanguages } from '../../../rules/languages';
import { toLanguageOptions } from '../../components/fields/options';

export const languageOptions = toLanguageOptions(contentLanguages);
