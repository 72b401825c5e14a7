import { useNavigation } from '@react-navigation/native';
import { Suspense, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import LoadingState from '../../components/common/LoadingState';
import { PaneContext } from '../../components/common/PaneContext';
import QueryScreen from '../../components/common/QueryScreen';
import Screen from '../../components/common/Screen';
import Tabs from '../../components/common/Tabs';
import { useClient } from '../../hooks/useClient';
import { useSlotEntries } from '../../hooks/useSlotEntries';

/**
 * `tab` is the `name` of an entry of the slot `client.tabs`. An entry whose
 * component is a `PagedList` sets `scrolls: false`.
 */
const ClientProfile = ({ id, tab: routeTabName }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isInPane = useContext(PaneContext) !== null;
  const [paneTabName, setPaneTabName] = useState();
  const tabs = useSlotEntries('client.tabs');
  const query = useClient(id);
  const tabName = isInPane ? paneTabName : routeTabName;
  const selectTab = isInPane
    ? setPaneTabName
    : tab => navigation.setParams({ tab });
  const {
    name,
    scrolls,
    component: TabContent,
  } = tabs.find(tab => tab.name === tabName) ?? tabs[0];

  const renderProfile = client => (
    <Screen
      title={client.displayName}
      isWide
      scrolls={scrolls}
      contentKey={name}
      toolbar={
        <Tabs
          options={tabs.map(tab => ({
            value: tab.name,
            label: t(tab.labelKey),
          }))}
          value={name}
          onChange={selectTab}
        />
      }
    >
      <Suspense key={name} fallback={<LoadingState />}>
        <TabContent key={client.id} client={client} />
      </Suspense>
    </Screen>
  );

  return (
    <QueryScreen title={t('terms.labels.client')} query={query}>
      {renderProfile}
    </QueryScreen>
  );
};

export default ClientProfile;
