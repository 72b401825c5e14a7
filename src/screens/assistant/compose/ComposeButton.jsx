import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import { useLacksModel } from '../useAssistantRequest';
import { getRecordType } from './getRecordType';

const ComposeButton = ({ type, client, disabled, onOpen }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  // A form has no text field that could take the prompt.
  if (useLacksModel() && type === 'form') {
    return null;
  }
  // The generated draft takes the place of an editor for a new record.
  const isInEditor = route.name === getRecordType(type).screens.create;
  const openScreen = isInEditor ? navigation.replace : navigation.navigate;
  const openComposer = () => {
    onOpen?.();
    openScreen('Compose', { type, ...(client && { clientId: client.id }) });
  };

  return (
    <Button
      variant="assistant"
      icon="creation"
      label={t('assistant.compose.open')}
      disabled={disabled}
      onPress={openComposer}
    />
  );
};

export default ComposeButton;
