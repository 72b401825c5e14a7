import { memo } from 'react';
import { describeTimes } from '../../../../rules/occurrences';
import ListRow from '../../../components/common/ListRow';
import { useFormatter } from '../../../hooks/useFormatter';
import { useProfile } from '../../../hooks/useProfile';
import { joinLines } from '../../../utils/joinText';
import { getOccurrenceDetail, getOccurrenceTitle } from '../describeOccurrence';
import OccurrenceAvatar from './OccurrenceAvatar';
import OccurrencePills from './OccurrencePills';

const OccurrenceRow = ({ occurrence, showsDate, onSelect }) => {
  const format = useFormatter();
  const { user } = useProfile();
  return (
    <ListRow
      leading={<OccurrenceAvatar occurrence={occurrence} />}
      title={getOccurrenceTitle(occurrence)}
      subtitle={joinLines(
        showsDate && format.toDay(occurrence.date),
        describeTimes(format, occurrence),
        getOccurrenceDetail(occurrence, user.id),
      )}
      onPress={() => onSelect(occurrence.id)}
    >
      <OccurrencePills occurrence={occurrence} />
    </ListRow>
  );
};

export default memo(OccurrenceRow);
