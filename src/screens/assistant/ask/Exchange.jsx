import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { reflowText } from '../../../../rules/reflowText';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import Gradient from '../../../components/common/Gradient';
import Stack from '../../../components/common/Stack';
import { useFormatter } from '../../../hooks/useFormatter';
import { gradients, palette, radii, space } from '../../../styles/theme';
import { joinLines, joinText } from '../../../utils/joinText';
import CitationChip from '../citations/CitationChip';
import Quote from '../citations/Quote';
import AssistantCard from '../components/AssistantCard';
import UnsupportedDetails from '../components/UnsupportedDetails';

/** A question and its reply, as chat bubbles. */
const Exchange = ({ exchange }) => {
  const { question, kind, answer, citations, unreadDocuments } = exchange;
  const { t } = useTranslation();
  const format = useFormatter();
  const describeUnread = ({ title, reason }) =>
    joinText(
      title,
      t(
        reason === 'reading'
          ? 'assistant.ask.stillReading'
          : `documents.problems.${reason}`,
      ),
    );

  return (
    <Stack gap="sm" style={styles.exchange}>
      <View style={styles.question}>
        <Gradient colors={gradients.assistant} />
        <AppText selectable variant="strong" style={styles.questionText}>
          {question}
        </AppText>
      </View>
      <AssistantCard
        title={t(
          kind === 'passages'
            ? 'assistant.ask.closestPassages'
            : 'assistant.name',
        )}
        caption={format.toDateTime(exchange.createdAt)}
        style={styles.reply}
      >
        <AppText selectable variant={kind === 'passages' ? 'caption' : 'body'}>
          {answer}
        </AppText>
        <UnsupportedDetails details={exchange.unsupportedDetails} />
        {citations.map((citation, index) => (
          <Stack key={index} gap="sm">
            {!answer.includes(reflowText(citation.quote)) && (
              <Quote text={citation.quote} />
            )}
            <CitationChip citation={citation} />
          </Stack>
        ))}
        {unreadDocuments.length > 0 && (
          <Banner
            tone="caution"
            title={t('assistant.ask.unread', { count: unreadDocuments.length })}
            message={joinLines(...unreadDocuments.map(describeUnread))}
          />
        )}
      </AssistantCard>
    </Stack>
  );
};

const styles = StyleSheet.create({
  exchange: { marginTop: space.sm },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '86%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radii.lg,
    borderBottomRightRadius: space.xs,
    overflow: 'hidden',
    backgroundColor: gradients.assistant[1],
  },
  questionText: { color: palette.surface },
  reply: { marginRight: space.lg, borderTopLeftRadius: space.xs },
});

export default Exchange;
