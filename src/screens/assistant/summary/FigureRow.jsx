import { useNavigation } from '@react-navigation/native';
import IconTile from '../../../components/common/IconTile';
import ListRow from '../../../components/common/ListRow';

const iconsByType = {
  goal: 'bullseye-arrow',
  behavior: 'pulse',
  mood: 'emoticon-outline',
};

/** A computed figure. It opens the trends that it comes from. */
const FigureRow = ({ clientId, period, figure }) => {
  const navigation = useNavigation();
  return (
    <ListRow
      isPlain
      leading={<IconTile icon={iconsByType[figure.type]} size={34} />}
      title={figure.label}
      subtitle={figure.text}
      onPress={() =>
        navigation.push('Client', { id: clientId, tab: 'trends', ...period })
      }
    />
  );
};

export default FigureRow;
