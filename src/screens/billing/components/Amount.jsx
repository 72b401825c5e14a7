import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import Stack from '../../../components/common/Stack';
import { useFormatter } from '../../../hooks/useFormatter';

/** Money above units at the end of a row, or units alone where there is no price. */
const Amount = ({ units, cents }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  return (
    <Stack gap="none" style={styles.amount}>
      {cents > 0 && (
        <AppText variant="strong" isNumeric>
          {format.toMoney(cents)}
        </AppText>
      )}
      <AppText variant={cents > 0 ? 'caption' : 'strong'} isNumeric>
        {t('terms.units', { count: units })}
      </AppText>
    </Stack>
  );
};

const styles = StyleSheet.create({
  amount: { alignItems: 'flex-end' },
});

export default Amount;
