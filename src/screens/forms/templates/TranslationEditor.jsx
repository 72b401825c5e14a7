import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { languageNames } from '../../../../rules/languages';
import {
  createCompleteTranslationSchema,
  translationSchema,
} from '../../../../rules/schemas/forms';
import { useUpdateResource } from '../../../api/resourceApi';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import Screen from '../../../components/common/Screen';
import Slot from '../../../components/common/Slot';
import FormField from '../../../components/fields/FormField';
import DraftBar from '../../../components/records/DraftBar';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useConflictPrompt } from '../../../hooks/useConflictPrompt';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { templateType } from '../recordTypes';

const CHARACTERS_PER_ROW = 45;
const MAX_ROW_COUNT = 10;

const countRows = text =>
  Math.min(Math.ceil(text.length / CHARACTERS_PER_ROW), MAX_ROW_COUNT);

const TranslationEditor = ({ template, language }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const askConfirmation = useConfirmation();
  const saveEdit = useConflictPrompt();
  const updateResource = useUpdateResource();
  const { id, name, fields } = template;
  const savedTranslation = template.translations[language] ?? null;
  const form = useDraftForm({
    draftKey: `formTranslation:${id}:${language}`,
    schema: translationSchema,
    defaultValues: {
      name: savedTranslation?.name ?? '',
      labels: Object.fromEntries(
        fields.map(({ key }) => [key, savedTranslation?.labels[key] ?? '']),
      ),
    },
  });
  const originals = [
    { path: 'name', text: name },
    ...fields.map(({ key, label }) => ({ path: `labels.${key}`, text: label })),
  ];

  const saveTranslation = translation =>
    saveEdit(
      data => updateResource({ url: `${templateType.path}/${id}`, data }),
      {
        changes: { translations: { [language]: translation } },
        base: { translations: { [language]: savedTranslation } },
      },
    );
  const fillTranslation = texts =>
    originals.forEach(({ path }, index) => form.setValue(path, texts[index]));

  const confirmRemoval = () =>
    askConfirmation({
      title: t('templates.removeTranslationTitle'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
      async onConfirm() {
        await updateResource({
          url: `${templateType.path}/${id}`,
          data: { translations: { [language]: null } },
        });
        form.discardDraft();
        navigation.goBack();
      },
    });

  const footer = (
    <DraftBar
      onSave={form.createSubmitHandler(saveTranslation)}
      onSubmit={form.createSubmitHandler(
        values => saveTranslation({ ...values, accepted: true }),
        createCompleteTranslationSchema(fields),
      )}
      submitLabel={t('templates.accept')}
      submittedMessage={t('templates.accepted')}
    />
  );

  return (
    <Screen title={languageNames[language]} subtitle={name} footer={footer}>
      <Banner icon="translate" message={t('templates.acceptHint')} />
      <Slot
        name="template.translationTool"
        texts={originals.map(({ text }) => text)}
        language={language}
        onTranslated={fillTranslation}
      />
      {originals.map(({ path, text }) => (
        <FormField
          key={path}
          form={form}
          name={path}
          label={text}
          rows={countRows(text)}
        />
      ))}
      {savedTranslation && (
        <Button
          variant="danger"
          icon="trash-can-outline"
          label={t('templates.removeTranslation')}
          onPress={confirmRemoval}
        />
      )}
    </Screen>
  );
};

export default TranslationEditor;
