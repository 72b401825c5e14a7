import {
  DrawerContentScrollView,
  useDrawerStatus,
} from '@react-navigation/drawer';
import {
  getFocusedRouteNameFromRoute,
  StackActions,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCountersQuery } from '../api/directoryApi';
import AppText from '../components/common/AppText';
import Stack from '../components/common/Stack';
import { useLayout } from '../hooks/useLayout';
import { useSlotEntries } from '../hooks/useSlotEntries';
import { palette, space } from '../styles/theme';
import { navigationRef } from './navigationRef';
import SidebarHeader from './SidebarHeader';
import SidebarLink from './SidebarLink';

/** In the Admin Panel its modules come first, and the drawer's links follow. */
const Sidebar = ({ state, navigation }) => {
  const { t } = useTranslation();
  const { hasSidebar } = useLayout();
  const isVisible = useDrawerStatus() === 'open' || hasSidebar;
  const links = useSlotEntries('links');
  const adminLinks = useSlotEntries('admin.links');
  const counterNames = [...links, ...adminLinks].flatMap(
    link => link.counter ?? [],
  );
  const { data: counts } = useCountersQuery(counterNames);

  const routeName = getFocusedRouteNameFromRoute(state.routes[0]) ?? 'Home';
  const screen = useSlotEntries('screens').find(
    ({ name }) => name === routeName,
  );
  const activeName = screen?.parent ?? routeName;
  const isInAdminPanel = adminLinks.some(link => link.screen === activeName);

  const openScreen = name => {
    navigationRef.dispatch(StackActions.popTo('Home'));
    if (name !== 'Home') {
      navigationRef.dispatch(StackActions.push(name));
    }
    navigation.closeDrawer();
  };
  const renderLink = link => (
    <SidebarLink
      key={link.screen}
      icon={link.icon}
      label={t(link.labelKey)}
      count={counts?.[link.counter]}
      isActive={link.screen === activeName}
      isFocusable={isVisible}
      onPress={() => openScreen(link.screen)}
    />
  );
  const renderGroup = (labelKey, groupLinks) => (
    <>
      <AppText variant="small" style={styles.groupLabel}>
        {t(labelKey)}
      </AppText>
      {groupLinks.map(renderLink)}
    </>
  );

  return (
    <DrawerContentScrollView aria-hidden={!isVisible}>
      <SidebarHeader />
      <Stack role="navigation" aria-label={t('navigation.menu')} gap="none">
        {isInAdminPanel ? (
          <>
            {renderGroup('navigation.adminPanel', adminLinks)}
            {renderGroup(
              'navigation.workspace',
              links.filter(
                link =>
                  !adminLinks.some(({ screen: name }) => name === link.screen),
              ),
            )}
          </>
        ) : (
          links.map(renderLink)
        )}
      </Stack>
    </DrawerContentScrollView>
  );
};

const styles = StyleSheet.create({
  groupLabel: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    color: palette.onNavy,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
});

export default Sidebar;
