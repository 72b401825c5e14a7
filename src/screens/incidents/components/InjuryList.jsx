import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { bodySides } from '../../../../rules/bodyOutline';
import { describeBodyRegion } from '../../../../rules/incidents';
import AppText from '../../../components/common/AppText';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import { joinText } from '../../../utils/joinText';
import BodyFigure from './BodyFigure';
import RemovableRow from './RemovableRow';

/** Both sides of the figure, and the numbered injuries. */
const InjuryList = ({ injuries, onRemove }) => {
  const { t } = useTranslation();
  return (
    <>
      <Row aria-hidden style={styles.figures}>
        {bodySides.map(side => (
          <Stack key={side} gap="xs">
            <BodyFigure side={side} injuries={injuries} scale={0.45} />
            <AppText variant="label" isCentered>
              {t(`incidentTerms.sides.${side}`)}
            </AppText>
          </Stack>
        ))}
      </Row>
      {injuries.map((injury, index) => (
        <RemovableRow
          key={index}
          title={`${index + 1}. ${t(`incidentTerms.injuryKinds.${injury.kind}`)}`}
          subtitle={joinText(describeBodyRegion(t, injury), injury.note)}
          onRemove={onRemove && (() => onRemove(injury))}
        />
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  figures: { justifyContent: 'space-evenly' },
});

export default InjuryList;
