import { useTranslation } from 'react-i18next';
import IconButton from '../../../components/common/IconButton';
import ListRow from '../../../components/common/ListRow';

/** Without `onRemove` it is read-only. */
const RemovableRow = ({ title, subtitle, onRemove }) => {
  const { t } = useTranslation();
  return (
    <ListRow
      isPlain
      title={title}
      subtitle={subtitle}
      action={
        onRemove && (
          <IconButton
            icon="close"
            label={t('common.removeItem', { name: title })}
            onPress={onRemove}
          />
        )
      }
    />
  );
};

export default RemovableRow;
