import { addressSchema } from '../../../../rules/schemas/address';
import { newSiteSchema } from '../../../../rules/schemas/organization';
import AddressFields from '../components/AddressFields';
import CatalogSheet from './CatalogSheet';

const emptyValues = {
  name: '',
  address: addressSchema.parse({}),
  active: true,
};

const renderFields = form => <AddressFields form={form} name="address" />;

const SiteSheet = props => (
  <CatalogSheet
    {...props}
    name="sites"
    schema={newSiteSchema}
    emptyValues={emptyValues}
    renderFields={renderFields}
  />
);

export default SiteSheet;
