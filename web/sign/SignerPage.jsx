import { useEffect } from 'react';
import { useSigning } from '../../src/screens/forms/signing/useSigning';
import loadFailureTexts from './loadFailureTexts.json';
import Outcome from './Outcome';
import PageHeader from './PageHeader';
import { sendRequest, signingUrl } from './sendRequest';
import SignerForm from './SignerForm';

// Every other text comes from the server, in the signer's language.
const loadFailure =
  loadFailureTexts[navigator.language.slice(0, 2)] ?? loadFailureTexts.en;

const SignerPage = () => {
  const signing = useSigning(sendRequest);
  const { page, failure, isBusy, loadPage } = signing;
  const language = page?.language;
  useEffect(() => {
    if (language) {
      document.documentElement.lang = language;
    }
  }, [language]);

  return (
    <main className="panel" aria-busy={isBusy}>
      <PageHeader page={page} onChangeLanguage={loadPage} />
      {!page && !failure && <div className="spinner" />}
      {!page && failure && (
        <Outcome title={loadFailure.title}>
          <button type="button" className="button" onClick={() => loadPage()}>
            {loadFailure.retry}
          </button>
        </Outcome>
      )}
      {page?.form && <SignerForm signing={signing} />}
      {page && !page.form && (
        <Outcome
          isSuccess={['signed', 'copy'].includes(page.state)}
          {...page.texts.states[page.state]}
        >
          {page.state === 'copy' && (
            <a className="button" href={`${signingUrl}/pdf`}>
              {page.texts.download}
            </a>
          )}
        </Outcome>
      )}
    </main>
  );
};

export default SignerPage;
