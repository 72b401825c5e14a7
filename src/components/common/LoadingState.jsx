import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { palette, space } from '../../styles/theme';

const LoadingState = () => {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={t('common.loading')}
      size="large"
      color={palette.brand}
      style={styles.spinner}
    />
  );
};

const styles = StyleSheet.create({ spinner: { padding: space.xxl } });

export default LoadingState;
