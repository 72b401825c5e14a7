import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import Meter from '../../../components/common/Meter';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import { useFormatter } from '../../../hooks/useFormatter';
import { palette } from '../../../styles/theme';

const figureFields = ['usedUnits', 'scheduledUnits', 'leftUnits'];

const UsageBar = ({ authorization }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const { units, usedUnits, scheduledUnits } = authorization;

  return (
    <Stack gap="sm">
      <Meter
        fraction={usedUnits / units}
        plannedFraction={scheduledUnits / units}
        color={palette.brand}
      />
      <Row isSpread wraps>
        {figureFields.map(field => (
          <AppText key={field} variant="caption">
            <AppText variant="strong" isNumeric>
              {format.toNumber(authorization[field])}
            </AppText>
            {` ${t(`authorizations.${field}`)}`}
          </AppText>
        ))}
      </Row>
    </Stack>
  );
};

export default UsageBar;
