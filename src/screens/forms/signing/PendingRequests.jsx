import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSignatureRequestPages } from '../../../api/formsApi';
import IconTile from '../../../components/common/IconTile';
import ListRow from '../../../components/common/ListRow';
import LoadMoreButton from '../../../components/common/LoadMoreButton';
import QueryState from '../../../components/common/QueryState';
import Section from '../../../components/common/Section';
import { joinText } from '../../../utils/joinText';

/** What awaits the user's signature. Unless `isAlwaysShown`, it hides while nothing does. */
const PendingRequests = ({ isAlwaysShown }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useSignatureRequestPages({});
  if (!isAlwaysShown && !query.data?.items.length) {
    return null;
  }

  const renderRequest = ({ id, title, clientName, senderName }) => (
    <ListRow
      key={id}
      leading={<IconTile icon="draw" tone="caution" />}
      title={title}
      subtitle={joinText(
        clientName,
        t('signatureRequests.from', { name: senderName }),
      )}
      onPress={() => navigation.navigate('SignatureRequest', { id })}
    />
  );
  const emptyRow = (
    <ListRow
      leading={<IconTile icon="check-all" tone="good" />}
      title={t('signatureRequests.empty')}
      subtitle={t('signatureRequests.emptyHint')}
    />
  );

  return (
    <Section title={t('signatureRequests.pending')}>
      <QueryState query={query}>
        {({ items }) =>
          items.length > 0 ? items.map(renderRequest) : emptyRow
        }
      </QueryState>
      <LoadMoreButton query={query} />
    </Section>
  );
};

export default PendingRequests;
