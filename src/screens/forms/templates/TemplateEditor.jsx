import { useNavigation } from '@react-navigation/native';
import isEmpty from 'lodash/isEmpty';
import pick from 'lodash/pick';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newTemplateSchema } from '../../../../rules/schemas/forms';
import { useTemplateQuery } from '../../../api/formsApi';
import Banner from '../../../components/common/Banner';
import Columns from '../../../components/common/Columns';
import Section from '../../../components/common/Section';
import Stack from '../../../components/common/Stack';
import Tabs from '../../../components/common/Tabs';
import ResourceEditor from '../../../components/editors/ResourceEditor';
import { withEditedRecord } from '../../../components/editors/withEditedRecord';
import FormField from '../../../components/fields/FormField';
import { contentLanguageOptions } from '../../../components/fields/options';
import SelectField from '../../../components/fields/SelectField';
import SwitchField from '../../../components/fields/SwitchField';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useLayout } from '../../../hooks/useLayout';
import { useProfile } from '../../../hooks/useProfile';
import { templateType } from '../recordTypes';
import FieldListField from './FieldListField';
import TemplatePreview from './TemplatePreview';

const TemplateEditor = ({ record: template }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const { organization } = useProfile();
  const [tab, setTab] = useState('build');
  const emptyValues = {
    name: '',
    language: organization.defaultLanguage,
    fields: [],
    active: true,
  };
  const form = useDraftForm({
    draftKey: `formTemplate:${template?.id ?? 'new'}`,
    schema: newTemplateSchema,
    defaultValues: {
      ...emptyValues,
      ...pick(template, Object.keys(emptyValues)),
    },
  });

  const tabs = (
    <Tabs
      options={[
        { value: 'build', label: t('templates.build') },
        { value: 'preview', label: t('templates.preview') },
      ]}
      value={tab}
      onChange={setTab}
    />
  );

  return (
    <ResourceEditor
      title={template ? t('templates.edit') : t('templates.new')}
      isWide
      toolbar={!isWide && tabs}
      contentKey={tab}
      form={form}
      path={templateType.path}
      id={template?.id}
      deleteTitle={t('templates.deleteTitle')}
      onCreated={({ id }) => navigation.replace('Template', { id })}
      onDeleted={() => {
        navigation.popToTop();
        navigation.push('FormTemplates');
      }}
    >
      <Columns minWidth={340} gap="xl">
        {(isWide || tab === 'build') && (
          <Stack gap="lg">
            <FormField form={form} name="name" label={t('templates.name')} />
            {isEmpty(template?.translations) ? (
              <FormField
                form={form}
                name="language"
                as={SelectField}
                label={t('templates.writtenIn')}
                options={contentLanguageOptions}
              />
            ) : (
              <Banner
                icon="translate"
                message={t('templates.rewordingNotice')}
              />
            )}
            <FormField form={form} name="fields" as={FieldListField} />
            {template && (
              <FormField
                form={form}
                name="active"
                as={SwitchField}
                label={t('templates.active')}
                hint={t('templates.activeHint')}
              />
            )}
          </Stack>
        )}
        {(isWide || tab === 'preview') && (
          <Section title={t('templates.preview')}>
            <TemplatePreview wording={form.watch()} />
          </Section>
        )}
      </Columns>
    </ResourceEditor>
  );
};

export default withEditedRecord(TemplateEditor, useTemplateQuery);
