import truncate from 'lodash/truncate';
import uniq from 'lodash/uniq';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Columns from '../../../components/common/Columns';
import Row from '../../../components/common/Row';
import StatusPill from '../../../components/common/StatusPill';
import SelectField from '../../../components/fields/SelectField';

const MAX_SUMMARY_LENGTH = 240;

const ColumnMatchingCard = ({ preview, disabled, onMatch }) => {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const options = preview.columns.flatMap(
    ({ header, example, field }, index) =>
      header || example
        ? {
            value: index,
            label: header || t('imports.column', { number: index + 1 }),
            detail: example,
            field,
          }
        : [],
  );
  const findOption = field =>
    options.find(option => option.field === field.name);
  const unusedHeaders = options
    .filter(option => !option.field)
    .map(option => option.label);

  const renderPicker = field => (
    <SelectField
      key={field.name}
      label={field.label}
      emptyLabel={t('imports.notImported')}
      hint={findOption(field)?.detail}
      options={options}
      disabled={disabled}
      value={findOption(field)?.value}
      onChange={columnIndex => onMatch(field.name, columnIndex)}
    />
  );
  const renderMatch = field => (
    <StatusPill
      key={field.name}
      tone="brand"
      label={uniq([findOption(field).label, field.label]).join(' → ')}
    />
  );

  return (
    <Card title={t('imports.matching')} icon="table-column">
      {isEditing ? (
        <Columns>{preview.fields.map(renderPicker)}</Columns>
      ) : (
        <Row gap="xs" wraps>
          {preview.fields.filter(findOption).map(renderMatch)}
        </Row>
      )}
      {unusedHeaders.length > 0 && (
        <AppText variant="caption">
          {t('imports.unusedColumns', {
            headers: truncate(unusedHeaders.join(', '), {
              length: MAX_SUMMARY_LENGTH,
            }),
          })}
        </AppText>
      )}
      {!isEditing && (
        <Button
          variant="secondary"
          label={t('imports.changeMatching')}
          onPress={() => setIsEditing(true)}
        />
      )}
    </Card>
  );
};

export default ColumnMatchingCard;
