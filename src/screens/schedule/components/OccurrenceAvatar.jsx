import { isVisit } from '../../../../rules/occurrences';
import IconTile from '../../../components/common/IconTile';
import Monogram from '../../../components/common/Monogram';
import { getOccurrenceIcon } from '../describeOccurrence';

/** One client's visit gets their monogram, and anything else its picture. */
const OccurrenceAvatar = ({ occurrence, size }) =>
  isVisit(occurrence) && !occurrence.groupId ? (
    <Monogram name={occurrence.clients[0].displayName} size={size} />
  ) : (
    <IconTile icon={getOccurrenceIcon(occurrence)} size={size} />
  );

export default OccurrenceAvatar;
