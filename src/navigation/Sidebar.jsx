import {
  DrawerContentScrollView,
  useDrawerStatus,
} from '@react-navigation/drawer';
import {
  getFocusedRouteNameFromRoute,
  StackActions,
} from '@react-navigation/native';
import differenceBy from 'lodash/differenceBy';
import partition from 'lodash/partition';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCountersQuery } from '../api/directoryApi';
import AppText from '../components/common/AppText';
import Stack from '../components/common/Stack';
import { useLayout } from '../hooks/useLayout';
import { useSlotEntries } from '../hooks/useSlotEntries';
import { palette, space } from '../styles/theme';
import { navigationRef } from './navigationRef';
import SidebarGroup from './SidebarGroup';
import SidebarHeader from './SidebarHeader';
import SidebarLink from './SidebarLink';

/** Every write refetches the counts, so they are read only while `isShown`. */
function useLinkCounts(links, isShown) {
  const names = links.flatMap(link => link.counter ?? []);
  return useCountersQuery(names, { skip: !isShown }).data;
}

/** In the Admin Panel its modules come first, and the drawer's links follow. */
const Sidebar = ({ state, navigation }) => {
  const { t } = useTranslation();
  const { hasSidebar } = useLayout();
  const isDrawerOpen = useDrawerStatus() === 'open' && !hasSidebar;
  const isVisible = isDrawerOpen || hasSidebar;
  const links = useSlotEntries('links');
  const adminLinks = useSlotEntries('admin.links');
  const [setupLinks, moduleLinks] = partition(adminLinks, 'isSetup');

  const routeName = getFocusedRouteNameFromRoute(state.routes[0]) ?? 'Home';
  const screen = useSlotEntries('screens').find(
    ({ name }) => name === routeName,
  );
  const isActive = link => link.screen === (screen?.parent ?? routeName);
  const isInAdminPanel = adminLinks.some(isActive);
  const counts = {
    ...useLinkCounts(links, isVisible),
    ...useLinkCounts(adminLinks, isVisible && isInAdminPanel),
  };

  const openScreen = useCallback(
    name => {
      navigationRef.dispatch(StackActions.popTo('Home'));
      if (name !== 'Home') {
        navigationRef.dispatch(StackActions.push(name));
      }
      navigation.closeDrawer();
    },
    [navigation],
  );
  const renderLink = link => (
    <SidebarLink
      key={link.screen}
      icon={link.icon}
      label={t(link.labelKey)}
      count={counts[link.counter]}
      isActive={isActive(link)}
      takesFocus={isDrawerOpen && isActive(link)}
      screen={link.screen}
      onPress={openScreen}
    />
  );
  const renderHeading = labelKey => (
    <AppText variant="small" style={styles.heading}>
      {t(labelKey)}
    </AppText>
  );

  return (
    <DrawerContentScrollView aria-hidden={!isVisible} inert={!isVisible}>
      <SidebarHeader />
      <Stack role="navigation" aria-label={t('navigation.menu')} gap="none">
        {isInAdminPanel ? (
          <>
            {renderHeading('navigation.adminPanel')}
            {moduleLinks.map(renderLink)}
            {setupLinks.length > 0 && (
              <SidebarGroup
                icon="tune-variant"
                label={t('navigation.setup')}
                hasActiveLink={setupLinks.some(isActive)}
              >
                {setupLinks.map(renderLink)}
              </SidebarGroup>
            )}
            {renderHeading('navigation.workspace')}
            {differenceBy(links, adminLinks, 'screen').map(renderLink)}
          </>
        ) : (
          links.map(renderLink)
        )}
      </Stack>
    </DrawerContentScrollView>
  );
};

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    color: palette.onNavy,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
});

export default Sidebar;
