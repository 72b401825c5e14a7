import { useTranslation } from 'react-i18next';
import IconButton from '../../../components/common/IconButton';
import Row from '../../../components/common/Row';

/** Moves `items[index]`, which is called `name`, and gives `onChange` the new list. */
const ReorderButtons = ({ items, index, name, onChange }) => {
  const { t } = useTranslation();
  const swapWith = otherIndex => {
    const swapped = [...items];
    swapped[index] = items[otherIndex];
    swapped[otherIndex] = items[index];
    onChange(swapped);
  };

  return (
    <Row gap="none">
      <IconButton
        icon="arrow-up"
        label={t('forms.moveUp', { name })}
        disabled={index === 0}
        onPress={() => swapWith(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('forms.moveDown', { name })}
        disabled={index === items.length - 1}
        onPress={() => swapWith(index + 1)}
      />
    </Row>
  );
};

export default ReorderButtons;
