import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { reflowText } from '../../../../rules/reflowText';
import AppText from '../../../components/common/AppText';
import IconButton from '../../../components/common/IconButton';
import Row from '../../../components/common/Row';
import { palette, space, tones } from '../../../styles/theme';
import { useCitedQuote } from './useCitedQuote';

const CitedQuoteBanner = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const quote = useCitedQuote();

  return quote ? (
    <Row gap="none" style={styles.banner}>
      <ScrollView
        tabIndex={0}
        style={styles.scroller}
        contentContainerStyle={styles.content}
      >
        <AppText variant="small" tone="assist">
          {t('assistant.citedPassage')}
        </AppText>
        <AppText selectable>{`“${reflowText(quote)}”`}</AppText>
      </ScrollView>
      <IconButton
        icon="close"
        label={t('assistant.hideQuote')}
        onPress={() => navigation.setParams({ citation: undefined })}
      />
    </Row>
  ) : null;
};

const styles = StyleSheet.create({
  banner: {
    alignItems: 'flex-start',
    paddingRight: space.sm,
    borderBottomWidth: 1,
    borderColor: palette.line,
    backgroundColor: tones.assist.tint,
  },
  scroller: { flex: 1, maxHeight: 168 },
  content: { paddingLeft: space.lg, paddingVertical: space.md },
});

export default CitedQuoteBanner;
