import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { invalidateServerData } from '../../api/api';
import AppText from '../../components/common/AppText';
import Columns from '../../components/common/Columns';
import Screen from '../../components/common/Screen';
import Slot from '../../components/common/Slot';
import Stack from '../../components/common/Stack';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import { useProfile } from '../../hooks/useProfile';

const HomeScreen = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const format = useFormatter();
  const today = useToday();
  const [name] = useProfile().user.displayName.split(' ');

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
      <Columns minWidth={340} gap="xl">
        <Stack gap="xl">
          <Slot name="home.main" />
        </Stack>
        <Stack gap="xl">
          <Slot name="home.side" />
        </Stack>
      </Columns>
    </Screen>
  );
};

export default HomeScreen;
