import { useTranslation } from 'react-i18next';
import { useClientQuery } from '../../../api/directoryApi';
import QueryScreen from '../../../components/common/QueryScreen';
import ClientForm from './ClientForm';

/** Edits the client `id`, or adds a new one. */
const ClientEditor = ({ id }) => {
  const { t } = useTranslation();
  const query = useClientQuery(id, { skip: !id });
  return id ? (
    <QueryScreen title={t('terms.labels.client')} query={query}>
      {client => <ClientForm key={client.id} client={client} />}
    </QueryScreen>
  ) : (
    <ClientForm />
  );
};

export default ClientEditor;
