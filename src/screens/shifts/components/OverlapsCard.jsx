import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/common/Card';
import ListRow from '../../../components/common/ListRow';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinText } from '../../../utils/joinText';
import { describeShiftSpan } from '../describeSpan';

/** An overlap has no `id` or names if the user may not open it. */
const OverlapsCard = ({ overlaps }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormatter();
  return (
    <Card title={t('shifts.overlapsWith')} icon="set-center" tone="caution">
      {overlaps.map(({ id, clientName, staffName, ...times }, index) => (
        <ListRow
          key={index}
          isPlain
          title={joinText(clientName, staffName) || t('shifts.anotherVisit')}
          subtitle={describeShiftSpan(format, times)}
          onPress={id && (() => navigation.push('Shift', { id }))}
        />
      ))}
    </Card>
  );
};

export default OverlapsCard;
