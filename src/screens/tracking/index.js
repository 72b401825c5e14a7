import en from './locales/en.json';
import es from './locales/es.json';

export default { messages: { en, es } };
