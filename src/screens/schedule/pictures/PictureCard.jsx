import { StyleSheet } from 'react-native';
import { pictureIcons } from '../../../../rules/pictures';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import Icon from '../../../components/common/Icon';
import IconTile from '../../../components/common/IconTile';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import { useNow } from '../../../hooks/useNow';
import { palette } from '../../../styles/theme';

/** What is over gets a check mark, and what is happening a frame and a pointer. */
const PictureCard = ({ item, language }) => {
  const now = useNow();
  const isOver = item.end <= now;
  const isCurrent = item.start <= now && !isOver;

  return (
    <Card style={isCurrent && styles.current}>
      <Row
        gap="lg"
        accessible
        accessibilityLanguage={language}
        aria-current={isCurrent ? 'time' : undefined}
      >
        <IconTile
          icon={pictureIcons[item.picture]}
          tone={isOver ? 'good' : 'brand'}
          size={96}
        />
        <Stack gap="none" fills>
          <AppText variant="display">{item.word}</AppText>
          <Row isSpread>
            <Stack gap="none" fills>
              <AppText variant="title" tone="neutral" isNumeric>
                {item.time}
              </AppText>
              {item.staffNames.length > 0 && (
                <AppText variant="heading" tone="brand">
                  {item.staffNames.join(', ')}
                </AppText>
              )}
            </Stack>
            {isOver && (
              <Icon name="check-circle" size={32} color={palette.good} />
            )}
            {isCurrent && (
              <Icon name="hand-pointing-left" size={32} color={palette.brand} />
            )}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  current: { borderWidth: 3, borderColor: palette.brand },
});

export default PictureCard;
