import { useTranslation } from 'react-i18next';
import { findNearestPlace, isTooFar } from '../../../../rules/location';
import { usePingPages } from '../../../api/shiftsApi';
import EmptyState from '../../../components/common/EmptyState';
import IconTile from '../../../components/common/IconTile';
import ListRow from '../../../components/common/ListRow';
import PagedList from '../../../components/common/PagedList';
import Sheet from '../../../components/common/Sheet';
import { useFormatter } from '../../../hooks/useFormatter';
import { palette } from '../../../styles/theme';
import { joinLines } from '../../../utils/joinText';

const PingsSheet = ({ shift, onClose }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const query = usePingPages(shift.id);
  const clockInPoint = { lat: shift.clockInLat, lng: shift.clockInLng };

  const renderPing = ping => {
    const nearest = findNearestPlace(ping, [clockInPoint]);
    const details = joinLines(
      nearest &&
        t('location.fromClockIn', {
          distance: format.toDistance(nearest.distanceM),
        }),
      t('location.accuracy', { accuracy: format.toDistance(ping.accuracyM) }),
      ping.mocked && t('terms.flags.mocked_location'),
    );
    const tone = ping.mocked || isTooFar(nearest) ? 'caution' : 'good';
    return (
      <ListRow
        isPlain
        leading={<IconTile icon="map-marker-outline" tone={tone} size={36} />}
        title={format.toTime(ping.at)}
        subtitle={details}
      />
    );
  };

  return (
    <Sheet title={t('location.pings')} scrolls={false} onClose={onClose}>
      <PagedList
        backgroundColor={palette.surface}
        query={query}
        renderItem={renderPing}
        empty={
          <EmptyState
            icon="map-marker-off-outline"
            tone="neutral"
            title={t('location.noPings')}
            message={t('location.noPingsHint')}
          />
        }
      />
    </Sheet>
  );
};

export default PingsSheet;
