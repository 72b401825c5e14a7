import logoUrl from '../../assets/logo.svg';
import { contentLanguages, languageNames } from '../../rules/languages';

const PageHeader = ({ page, onChangeLanguage }) => (
  <header className="header">
    <div className="brand">
      <img src={logoUrl} alt="" width="40" height="40" />
      {page?.organizationName ?? (
        <span>
          Kith<span className="accent">line</span>
        </span>
      )}
    </div>
    {page && (
      <label className="language">
        <svg viewBox="0 0 24 24" aria-hidden="true">
          <circle cx="12" cy="12" r="9" />
          <ellipse cx="12" cy="12" rx="4" ry="9" />
          <path d="M3 12h18" />
        </svg>
        <select
          aria-label={page.texts.language}
          value={page.language}
          onChange={event => onChangeLanguage(event.target.value)}
        >
          {contentLanguages.map(language => (
            <option key={language} value={language} lang={language}>
              {languageNames[language]}
            </option>
          ))}
        </select>
      </label>
    )}
  </header>
);

export default PageHeader;
