import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import AssistantMark from './AssistantMark';

const AssistantCard = ({ title, caption, action, style, children }) => (
  <Card style={style}>
    <Row gap="md">
      <AssistantMark />
      <Stack gap="none" fills>
        <AppText role="heading" aria-level={2} variant="heading">
          {title}
        </AppText>
        {Boolean(caption) && <AppText variant="caption">{caption}</AppText>}
      </Stack>
      {action}
    </Row>
    {children}
  </Card>
);

export default AssistantCard;
