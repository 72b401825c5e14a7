import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import RetryRenderButton from '../components/common/RetryRenderButton';
import { palette } from '../styles/theme';

const ScreenFailure = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canGoHome = navigation.getState().routeNames.includes('Home');
  return (
    <View style={styles.page}>
      <EmptyState
        icon="alert-circle-outline"
        tone="bad"
        title={t('errors.screenFailed')}
        message={t('errors.screenFailedHint')}
      >
        {canGoHome && (
          <Button
            label={t('errors.goHome')}
            onPress={() => navigation.reset({ routes: [{ name: 'Home' }] })}
          />
        )}
        <RetryRenderButton />
      </EmptyState>
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', backgroundColor: palette.page },
});

export default ScreenFailure;
