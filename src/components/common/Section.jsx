import AppText from './AppText';
import Row from './Row';
import Stack from './Stack';

const Section = ({ title, action, children }) => (
  <Stack gap="sm">
    <Row isSpread wraps>
      <AppText role="heading" aria-level={2} variant="heading">
        {title}
      </AppText>
      {action}
    </Row>
    {children}
  </Stack>
);

export default Section;
