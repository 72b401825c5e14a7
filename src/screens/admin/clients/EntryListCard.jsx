import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import IconButton from '../../../components/common/IconButton';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import { palette, space } from '../../../styles/theme';

/** Edits the list `name` of `form`. `renderFields(path)` draws one entry. */
const EntryListCard = ({ form, name, icon, emptyEntry, renderFields }) => {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name,
  });

  const renderEntry = (entry, index) => {
    const title = t(`admin.clients.${name}.entry`, { number: index + 1 });
    return (
      <Stack
        key={entry.id}
        role="group"
        aria-label={title}
        style={styles.entry}
      >
        <Row isSpread>
          <AppText variant="strong">{title}</AppText>
          <IconButton
            icon="trash-can-outline"
            color={palette.bad}
            label={t('common.removeItem', { name: title })}
            onPress={() => remove(index)}
          />
        </Row>
        {renderFields(`${name}.${index}`)}
      </Stack>
    );
  };

  return (
    <Card title={t(`admin.fields.${name}`)} icon={icon} tone="notice">
      <AppText variant="caption">{t(`admin.hints.${name}`)}</AppText>
      {fields.map(renderEntry)}
      <Button
        variant={fields.length === 0 ? 'secondary' : 'text'}
        icon="plus"
        label={t(`admin.clients.${name}.add`)}
        onPress={() => append(emptyEntry, { shouldFocus: false })}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  entry: { paddingTop: space.xs, borderTopWidth: 1, borderColor: palette.line },
});

export default EntryListCard;
