import difference from 'lodash/difference';
import uniq from 'lodash/uniq';
import { useTranslation } from 'react-i18next';
import { languageNames } from '../../../../rules/languages';
import ListRow from '../../../components/common/ListRow';
import Monogram from '../../../components/common/Monogram';
import Section from '../../../components/common/Section';
import { useListEditor } from '../../../components/editors/useListEditor';
import FieldFrame from '../../../components/fields/FieldFrame';
import { joinText } from '../../../utils/joinText';
import ReorderButtons from '../components/ReorderButtons';
import { describeDelivery } from '../workflows/describeDelivery';
import MissingLanguageBanner from './MissingLanguageBanner';
import SignerSheet from './SignerSheet';
import SignerSuggestions from './SignerSuggestions';

const SignersField = ({
  chosenForm,
  inOrder,
  value: signers,
  onChange,
  error,
}) => {
  const { t } = useTranslation();
  const { editItem, editNewItem, sheetProps } = useListEditor(
    signers,
    onChange,
  );
  const missingLanguages = difference(
    uniq(signers.map(signer => signer.language)),
    chosenForm.languages,
  );
  const isReorderable = inOrder && signers.length > 1;

  return (
    <Section title={t('workflows.signers')}>
      {signers.map((signer, index) => (
        <ListRow
          key={index}
          leading={<Monogram name={signer.name} size={36} />}
          title={signer.name}
          subtitle={joinText(
            describeDelivery(signer, t),
            languageNames[signer.language],
            !signer.answersFields && t('workflows.onlySigns'),
          )}
          action={
            isReorderable && (
              <ReorderButtons
                items={signers}
                index={index}
                name={signer.name}
                onChange={onChange}
              />
            )
          }
          onPress={() => editItem(index)}
        />
      ))}
      {missingLanguages.map(language => (
        <MissingLanguageBanner
          key={language}
          chosenForm={chosenForm}
          language={language}
        />
      ))}
      <FieldFrame error={error}>
        <SignerSuggestions
          clientId={chosenForm.clientId}
          signers={signers}
          onAdd={signer => onChange([...signers, signer])}
          onEditNew={editNewItem}
        />
      </FieldFrame>
      {sheetProps && <SignerSheet {...sheetProps} />}
    </Section>
  );
};

export default SignersField;
