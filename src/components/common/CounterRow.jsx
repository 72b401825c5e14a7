import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCounter } from '../../api/directoryApi';
import IconTile from './IconTile';
import ListRow from './ListRow';

/** A link to `screen` that shows while the server's `counter` is above zero. */
const CounterRow = ({ counter, labelKey, icon, tone, screen, params }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useCounter(counter);
  return (
    count > 0 && (
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={t(labelKey, { count })}
        onPress={() => navigation.navigate(screen, params)}
      />
    )
  );
};

export default CounterRow;
