import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { invalidateServerData } from '../../api/api';
import { HomeCacheContext } from '../../api/homeCache';
import AppText from '../../components/common/AppText';
import Columns from '../../components/common/Columns';
import Deferred from '../../components/common/Deferred';
import Screen from '../../components/common/Screen';
import Slot from '../../components/common/Slot';
import Stack from '../../components/common/Stack';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { useToday } from '../../hooks/useNow';
import { useProfile } from '../../hooks/useProfile';
import { useWorkspace } from '../../hooks/useWorkspace';

const HomeScreen = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const format = useFormatter();
  const today = useToday();
  const [name] = useProfile().user.displayName.split(' ');
  const { homeCache } = useWorkspace();
  // On a narrow screen the side column is below the main one.
  const SideColumn = useLayout().isWide ? Fragment : Deferred;

  return (
    <Screen
      title={t('home.title')}
      isWide
      onRefresh={() => dispatch(invalidateServerData())}
    >
      <Stack gap="none">
        <AppText variant="label">{format.toLongDay(today)}</AppText>
        <AppText variant="display">{t('home.greeting', { name })}</AppText>
      </Stack>
      <HomeCacheContext.Provider value={homeCache}>
        <Columns minWidth={340} gap="xl">
          <Stack gap="xl">
            <Slot name="home.main" />
          </Stack>
          <Stack gap="xl">
            <SideColumn>
              <Slot name="home.side" />
            </SideColumn>
          </Stack>
        </Columns>
      </HomeCacheContext.Provider>
    </Screen>
  );
};

export default HomeScreen;
