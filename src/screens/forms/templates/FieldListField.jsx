import truncate from 'lodash/truncate';
import { useTranslation } from 'react-i18next';
import { v4 as createId } from 'uuid';
import { fieldTypes, getDefaultFiller } from '../../../../rules/forms';
import IconTile from '../../../components/common/IconTile';
import ListRow from '../../../components/common/ListRow';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import { useListEditor } from '../../../components/editors/useListEditor';
import Chip from '../../../components/fields/Chip';
import FieldFrame from '../../../components/fields/FieldFrame';
import { joinText } from '../../../utils/joinText';
import ReorderButtons from '../components/ReorderButtons';
import FieldSheet from './FieldSheet';

const MAX_TITLE_LENGTH = 60;

const fieldIcons = {
  text: 'form-textbox',
  date: 'calendar-outline',
  checkbox: 'checkbox-marked-outline',
  signature: 'draw',
  paragraph: 'text-long',
};

const createField = type => ({
  key: createId(),
  type,
  label: '',
  required: type === 'signature',
  filledBy: getDefaultFiller(type),
  multiline: false,
  prefill: null,
});

const FieldListField = ({ value: fields, onChange, error }) => {
  const { t } = useTranslation();
  const { editItem, editNewItem, sheetProps } = useListEditor(fields, onChange);

  const describeSettings = ({ type, filledBy, required }) =>
    joinText(
      t(`templates.fieldTypes.${type}`),
      type !== 'paragraph' && t(`templates.fillers.${filledBy}`),
      required && t('forms.required'),
    );

  return (
    <Stack gap="sm">
      {fields.map((field, index) => {
        const title = truncate(field.label, {
          length: MAX_TITLE_LENGTH,
          separator: ' ',
          omission: '…',
        });
        return (
          <ListRow
            key={field.key}
            leading={<IconTile icon={fieldIcons[field.type]} size={34} />}
            title={title}
            subtitle={describeSettings(field)}
            action={
              <ReorderButtons
                items={fields}
                index={index}
                name={title}
                onChange={onChange}
              />
            }
            onPress={() => editItem(index)}
          />
        );
      })}
      <FieldFrame label={t('templates.addField')} error={error}>
        <Row wraps>
          {fieldTypes.map(type => (
            <Chip
              key={type}
              icon={fieldIcons[type]}
              label={t(`templates.fieldTypes.${type}`)}
              onPress={() => editNewItem(createField(type))}
            />
          ))}
        </Row>
      </FieldFrame>
      {sheetProps && <FieldSheet {...sheetProps} />}
    </Stack>
  );
};

export default FieldListField;
