import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrganizationQuery } from '../../../api/adminApi';
import QueryScreen from '../../../components/common/QueryScreen';
import Tabs from '../../../components/common/Tabs';
import { toOptions } from '../../../components/fields/options';
import {
  serviceSource,
  siteSource,
} from '../../../components/fields/pickerSources';
import CatalogList from './CatalogList';
import ServicePills from './ServicePills';
import ServiceSheet from './ServiceSheet';
import SettingsForm from './SettingsForm';
import SitePills from './SitePills';
import SiteSheet from './SiteSheet';

const catalogs = {
  sites: { source: siteSource, EditorSheet: SiteSheet, Pills: SitePills },
  services: {
    source: serviceSource,
    EditorSheet: ServiceSheet,
    Pills: ServicePills,
  },
};
const tabNames = ['settings', ...Object.keys(catalogs)];

const OrganizationScreen = () => {
  const { t } = useTranslation();
  const query = useOrganizationQuery();
  const [tab, setTab] = useState('settings');
  const frame = {
    title: t('admin.organization.title'),
    toolbar: (
      <Tabs
        options={toOptions(t, 'admin.organization.tabs', tabNames)}
        value={tab}
        onChange={setTab}
      />
    ),
  };

  return catalogs[tab] ? (
    <CatalogList key={tab} frame={frame} name={tab} {...catalogs[tab]} />
  ) : (
    <QueryScreen title={frame.title} query={query}>
      {organization => (
        <SettingsForm frame={frame} organization={organization} />
      )}
    </QueryScreen>
  );
};

export default OrganizationScreen;
