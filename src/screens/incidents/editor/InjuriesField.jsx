import without from 'lodash/without';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_INCIDENT_LIST_LENGTH } from '../../../../rules/schemas/incidents';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import InjuryList from '../components/InjuryList';
import InjurySheet from './InjurySheet';

const InjuriesField = ({ value: injuries, onChange }) => {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Card title={t('incidentTerms.labels.injuries')} icon="bandage" tone="bad">
      {injuries.length > 0 ? (
        <InjuryList
          injuries={injuries}
          onRemove={injury => onChange(without(injuries, injury))}
        />
      ) : (
        <AppText tone="neutral">{t('incidents.noInjuries')}</AppText>
      )}
      {injuries.length < MAX_INCIDENT_LIST_LENGTH && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('incidents.markInjury')}
          onPress={() => setIsAdding(true)}
        />
      )}
      {isAdding && (
        <InjurySheet
          injuries={injuries}
          onAdd={injury => onChange([...injuries, injury])}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Card>
  );
};

export default InjuriesField;
