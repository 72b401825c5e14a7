import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Row from '../../../components/common/Row';
import Chip from '../../../components/fields/Chip';
import { staffSource } from '../../../components/fields/pickerSources';
import RecordPickerSheet from '../../../components/fields/RecordPickerSheet';
import { useClient } from '../../../hooks/useClient';
import { useProfile } from '../../../hooks/useProfile';
import { joinText } from '../../../utils/joinText';

const includeSignerAccounts = { signers: true };

/** Offers the client's contacts, the client, a member, or anyone by name and address. */
const SignerSuggestions = ({ clientId, signers, onAdd, onEditNew }) => {
  const { t } = useTranslation();
  const { defaultLanguage } = useProfile().organization;
  const { data: client } = useClient(clientId);
  const [isPickingMember, setIsPickingMember] = useState(false);
  const emptySigner = {
    userId: null,
    name: '',
    email: '',
    language: defaultLanguage,
    inPerson: false,
    answersFields: true,
  };

  const people = client
    ? [
        ...client.contacts,
        {
          name: client.displayName,
          relationship: t('terms.labels.client'),
          email: '',
          language: client.language,
        },
      ]
    : [];
  const suggestions = people.filter(
    person => !signers.some(signer => signer.name === person.name),
  );

  const addPerson = ({ name, email, language }) =>
    onAdd({ ...emptySigner, name, email, language, inPerson: !email });

  function addMember(member) {
    setIsPickingMember(false);
    onAdd({
      ...emptySigner,
      userId: member.id,
      name: member.displayName,
      language: member.language ?? defaultLanguage,
      answersFields: member.role === 'signer',
    });
  }

  return (
    <Row wraps>
      {suggestions.map((person, index) => (
        <Chip
          key={index}
          icon="plus"
          label={joinText(person.name, person.relationship)}
          onPress={() => addPerson(person)}
        />
      ))}
      <Chip
        icon="badge-account-outline"
        label={t('workflows.addMember')}
        onPress={() => setIsPickingMember(true)}
      />
      <Chip
        icon="account-plus-outline"
        label={t('workflows.addOther')}
        onPress={() => onEditNew(emptySigner)}
      />
      {isPickingMember && (
        <RecordPickerSheet
          title={t('workflows.addMember')}
          source={staffSource}
          filters={includeSignerAccounts}
          onSelect={addMember}
          onClose={() => setIsPickingMember(false)}
        />
      )}
    </Row>
  );
};

export default SignerSuggestions;
