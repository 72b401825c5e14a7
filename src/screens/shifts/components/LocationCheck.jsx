import { useTranslation } from 'react-i18next';
import {
  isAccurateFix,
  isTooFar,
  MAX_ACCURACY_M,
} from '../../../../rules/location';
import Banner from '../../../components/common/Banner';
import { useFormatter } from '../../../hooks/useFormatter';

const appearances = {
  searching: { tone: 'notice', icon: 'crosshairs' },
  weak: { tone: 'caution', icon: 'crosshairs-question' },
  unpinned: { tone: 'notice', icon: 'map-marker-question-outline' },
  far: { tone: 'caution', icon: 'map-marker-alert-outline' },
  near: { tone: 'good', icon: 'map-marker-check-outline' },
};

function classifyFix(fix, nearest) {
  if (!fix) {
    return 'searching';
  }
  if (!isAccurateFix(fix)) {
    return 'weak';
  }
  if (!nearest) {
    return 'unpinned';
  }
  return isTooFar(nearest) ? 'far' : 'near';
}

/** Tells the worker what clocking in with `fix` would mean. */
const LocationCheck = ({ fix, nearest }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const result = classifyFix(fix, nearest);
  const values = {
    accuracy: fix && format.toDistance(fix.accuracyM),
    distance: nearest && format.toDistance(nearest.distanceM),
    limit: format.toDistance(MAX_ACCURACY_M),
  };
  return (
    <Banner
      {...appearances[result]}
      title={t(`location.checks.${result}Title`, values)}
      message={t(`location.checks.${result}Text`, values)}
    />
  );
};

export default LocationCheck;
