import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import Card from '../../../components/common/Card';
import EmptyState from '../../../components/common/EmptyState';
import IconTile from '../../../components/common/IconTile';
import ListRow from '../../../components/common/ListRow';
import Screen from '../../../components/common/Screen';
import Sheet from '../../../components/common/Sheet';
import { useDevice } from '../../../device/useDevice';

const points = [
  { key: 'verify', icon: 'map-marker-check-outline', tone: 'good' },
  { key: 'background', icon: 'timer-outline', tone: 'notice' },
  { key: 'privacy', icon: 'shield-lock-outline', tone: 'brand' },
];

const LocationExplainer = ({ isDenied, onContinue }) => {
  const { t } = useTranslation();
  const { location } = useDevice();
  const [showsSteps, setShowsSteps] = useState(false);
  const openSettings = location.openSettings ?? (() => setShowsSteps(true));

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('location.openSettings')}
        onPress={openSettings}
      />
      <Button label={t('common.continue')} onPress={onContinue} />
    </ButtonRow>
  );

  return (
    <Screen title={t('location.title')} footer={footer}>
      {isDenied && (
        <Banner
          tone="caution"
          title={t('location.deniedTitle')}
          message={t('location.deniedMessage')}
        />
      )}
      <EmptyState
        icon="map-marker-radius-outline"
        title={t('location.heading')}
        message={t('location.message')}
      />
      <Card>
        {points.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            isPlain
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`location.${key}Title`)}
            subtitle={t(`location.${key}Text`)}
          />
        ))}
      </Card>
      {showsSteps && (
        <Sheet
          title={t('location.stepsTitle')}
          onClose={() => setShowsSteps(false)}
        >
          <AppText>{t('location.steps')}</AppText>
        </Sheet>
      )}
    </Screen>
  );
};

export default LocationExplainer;
