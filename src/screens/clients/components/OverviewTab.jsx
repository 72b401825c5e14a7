import ClientAlerts from '../../../components/common/ClientAlerts';
import Columns from '../../../components/common/Columns';
import Slot from '../../../components/common/Slot';
import Stack from '../../../components/common/Stack';
import AddressesCard from './AddressesCard';
import ContactsCard from './ContactsCard';
import ProfileCard from './ProfileCard';

/** The face sheet. */
const OverviewTab = ({ client }) => (
  <>
    <ClientAlerts client={client} />
    <Columns minWidth={340} gap="lg">
      <Stack gap="lg">
        <ProfileCard client={client} />
        <ContactsCard contacts={client.contacts} />
        <AddressesCard addresses={client.addresses} />
      </Stack>
      <Stack gap="lg">
        <Slot name="client.overview" client={client} />
      </Stack>
    </Columns>
  </>
);

export default OverviewTab;
