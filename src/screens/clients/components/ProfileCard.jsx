import { useNavigation } from '@react-navigation/native';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { languageNames } from '../../../../rules/languages';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import FactList from '../../../components/common/FactList';
import Monogram from '../../../components/common/Monogram';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import StatusPill from '../../../components/common/StatusPill';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useNow';
import { usePermission } from '../../../hooks/useProfile';
import ClientActions from './ClientActions';
import DischargedPill from './DischargedPill';

const ProfileCard = ({ client }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormatter();
  const today = useToday();
  const canManage = usePermission('client-manage');
  const { id, dob } = client;
  const facts = [
    {
      label: t('clients.dob'),
      value: dob && format.toDate(dob),
      detail:
        dob &&
        t('clients.age', {
          count: moment.utc(today).diff(moment.utc(dob), 'years'),
        }),
    },
    { label: t('clients.language'), value: languageNames[client.language] },
    { label: t('clients.medicaidId'), value: client.medicaidId },
    { label: t('clients.diagnoses'), value: client.diagnosisCodes?.join(', ') },
    {
      label: t('clients.communication'),
      value: client.communication,
      isWide: true,
    },
  ];

  return (
    <Card>
      <Row gap="md">
        <Monogram name={client.displayName} size={60} />
        <Stack gap="xs" fills>
          <AppText variant="title">{client.displayName}</AppText>
          <Row gap="xs" wraps>
            {client.programCodes.map((code, index) => (
              <StatusPill key={index} tone="brand" label={code} />
            ))}
            {client.dischargedOn && <DischargedPill client={client} />}
          </Row>
        </Stack>
        {canManage && (
          <Button
            variant="text"
            label={t('common.edit')}
            onPress={() => navigation.navigate('ClientEditor', { id })}
          />
        )}
      </Row>
      <FactList facts={facts} />
      <ClientActions clientId={id} />
    </Card>
  );
};

export default ProfileCard;
