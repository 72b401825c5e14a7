import AppText from '../../../components/common/AppText';
import EmptyState from '../../../components/common/EmptyState';
import Logo from '../../../components/common/Logo';
import QueryState from '../../../components/common/QueryState';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import ChoiceField from '../../../components/fields/ChoiceField';
import { contentLanguageOptions } from '../../../components/fields/options';
import SigningForm from './SigningForm';

const SigningPanel = ({ signing }) => {
  const { page, failure, loadPage } = signing;
  const renderPage = ({ state, language, texts, form, organizationName }) => (
    <Stack gap="lg" lang={language}>
      <Row gap="md">
        <Logo size={40} />
        <AppText variant="heading">{organizationName}</AppText>
      </Row>
      {form ? (
        <>
          <ChoiceField
            label={texts.language}
            options={contentLanguageOptions}
            value={language}
            onChange={loadPage}
          />
          <SigningForm signing={signing} />
        </>
      ) : (
        <EmptyState
          icon={
            state === 'signed' ? 'check-circle-outline' : 'information-outline'
          }
          tone={state === 'signed' ? 'good' : 'notice'}
          {...texts.states[state]}
        />
      )}
    </Stack>
  );

  return (
    <QueryState
      query={{ data: page, error: failure, refetch: () => loadPage() }}
    >
      {renderPage}
    </QueryState>
  );
};

export default SigningPanel;
