import AppText from '../../../components/common/AppText';
import Row from '../../../components/common/Row';

const AxisLabels = ({ labels }) => (
  <Row isSpread>
    {labels.map((label, index) => (
      <AppText key={index} variant="small" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    ))}
  </Row>
);

export default AxisLabels;
