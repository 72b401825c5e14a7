import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import { joinText } from '../../../utils/joinText';
import FieldInput from '../components/FieldInput';

/** The fields can be tried out. What is entered is kept nowhere. */
const TemplatePreview = ({ wording: { name, fields } }) => {
  const { t } = useTranslation();
  const [values, setValues] = useState({});
  const describeFilling = ({ filledBy, prefill }) =>
    joinText(
      t(`templates.fillers.${filledBy}`),
      prefill && t('templates.prefilled'),
    );

  return (
    <Card>
      <AppText variant="title">{name || t('templates.untitled')}</AppText>
      {fields.length === 0 && (
        <AppText tone="neutral">{t('templates.previewEmpty')}</AppText>
      )}
      {fields.map(field => {
        const valueKey = `${field.key}:${field.type}`;
        return field.type === 'paragraph' ? (
          <AppText key={valueKey}>{field.label}</AppText>
        ) : (
          <FieldInput
            key={valueKey}
            field={field}
            hint={describeFilling(field)}
            value={values[valueKey] ?? null}
            onChange={value =>
              setValues(current => ({ ...current, [valueKey]: value }))
            }
          />
        );
      })}
    </Card>
  );
};

export default TemplatePreview;
