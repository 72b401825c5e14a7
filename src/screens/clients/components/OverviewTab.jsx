import ClientAlerts from '../../../components/common/ClientAlerts';
import Columns from '../../../components/common/Columns';
import Slot from '../../../components/common/Slot';
import Stack from '../../../components/common/Stack';
import AddressesCard from './AddressesCard';
import CareTeamCard from './CareTeamCard';
import ContactsCard from './ContactsCard';
import NextVisitsCard from './NextVisitsCard';
import ProfileCard from './ProfileCard';
import TimelineCard from './TimelineCard';

/** The face sheet. */
const OverviewTab = ({ client }) => (
  <>
    <ClientAlerts client={client} />
    <Columns minWidth={340} gap="lg">
      <Stack gap="lg">
        <ProfileCard client={client} />
        <ContactsCard contacts={client.contacts} />
        <AddressesCard addresses={client.addresses} />
        <CareTeamCard clientId={client.id} />
        <NextVisitsCard clientId={client.id} />
      </Stack>
      <Stack gap="lg">
        <Slot name="client.overview" client={client} />
        <TimelineCard clientId={client.id} />
      </Stack>
    </Columns>
  </>
);

export default OverviewTab;
