import { languageNames } from '../../../../rules/languages';
import ListRow from '../../../components/common/ListRow';
import Monogram from '../../../components/common/Monogram';
import { joinText } from '../../../utils/joinText';
import DischargedPill from './DischargedPill';

const ClientRow = ({ client, ...rowProps }) => (
  <ListRow
    {...rowProps}
    leading={<Monogram name={client.displayName} />}
    title={client.displayName}
    subtitle={joinText(...client.programCodes, languageNames[client.language])}
  >
    {client.dischargedOn && <DischargedPill client={client} />}
  </ListRow>
);

export default ClientRow;
