import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasCoordinates } from '../../../../rules/location';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import FactList from '../../../components/common/FactList';
import { useFormatter } from '../../../hooks/useFormatter';
import PingsSheet from './PingsSheet';

const COORDINATE_DECIMALS = 5;

const LocationCard = ({ shift }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const [showsPings, setShowsPings] = useState(false);

  const facts = ['clockIn', 'clockOut'].map(event => {
    const point = { lat: shift[`${event}Lat`], lng: shift[`${event}Lng`] };
    const accuracyM = shift[`${event}AccuracyM`];
    return {
      label: t(`terms.labels.${event}`),
      value: hasCoordinates(point)
        ? Object.values(point)
            .map(degrees => degrees.toFixed(COORDINATE_DECIMALS))
            .join(', ')
        : t('shifts.notCaptured'),
      detail:
        Number.isFinite(accuracyM) &&
        t('location.accuracy', { accuracy: format.toDistance(accuracyM) }),
    };
  });

  return (
    <Card title={t('location.title')} icon="map-marker-outline" tone="notice">
      <FactList facts={facts} />
      <Button
        variant="secondary"
        icon="map-marker-path"
        label={t('location.pings')}
        onPress={() => setShowsPings(true)}
      />
      {showsPings && (
        <PingsSheet shift={shift} onClose={() => setShowsPings(false)} />
      )}
    </Card>
  );
};

export default LocationCard;
