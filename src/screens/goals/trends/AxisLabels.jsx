import AppText from '../../../components/common/AppText';
import Row from '../../../components/common/Row';

const AxisLabels = ({ labels, style }) => (
  <Row isSpread style={style}>
    {labels.map((label, index) => (
      <AppText key={index} variant="small" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    ))}
  </Row>
);

export default AxisLabels;
