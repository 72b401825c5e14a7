import {
  DrawerActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { palette, space } from '../../styles/theme';
import AppText from './AppText';
import IconButton from './IconButton';
import { PaneContext } from './PaneContext';
import Row from './Row';
import Slot from './Slot';
import Stack from './Stack';

const ScreenHeader = ({ title, subtitle, actions }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasSidebar } = useLayout();
  const isMainPane = useContext(PaneContext) === null;
  const route = useRoute();
  const isLinked = useServices().registry.isLinked(route.name);
  // The sidebar opens a screen right above Home. A deeper one came from a tile or a link.
  const isTopLevel =
    isLinked &&
    navigation.getState().routes.findIndex(({ key }) => key === route.key) <= 1;
  const menuButton = isMainPane && isLinked && !hasSidebar && (
    <IconButton
      icon="menu"
      label={t('navigation.openMenu')}
      onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
    />
  );

  return (
    <>
      <Row gap="none" style={styles.header}>
        {isMainPane && !isTopLevel && (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        {isTopLevel && menuButton}
        <Stack gap="none" fills style={styles.titles}>
          <AppText
            role="heading"
            aria-level={1}
            variant="title"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText
              variant="caption"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {subtitle}
            </AppText>
          )}
        </Stack>
        {isMainPane && <Slot name="screen.status" />}
        {actions}
        {!isTopLevel && menuButton}
      </Row>
      {isMainPane && <Slot name="screen.banner" />}
    </>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
  titles: { paddingHorizontal: space.sm, paddingVertical: space.xs },
});

export default ScreenHeader;
