import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parseCoordinatePair } from '../../../../rules/coordinates';
import { limits } from '../../../../rules/limits';
import { hasCoordinates, isAccurateFix } from '../../../../rules/location';
import Button from '../../../components/common/Button';
import TextField from '../../../components/fields/TextField';
import { readCurrentFix } from '../../../device/readCurrentFix';
import { useDevice } from '../../../device/useDevice';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNotifier } from '../../../hooks/useNotifier';
import { useParsedInput } from '../../../hooks/useParsedInput';

const FIX_TIMEOUT_MS = 15000;
const NO_POINT = { lat: null, lng: null };
// NaN makes the address's schema refuse the text.
const INVALID_POINT = { lat: NaN, lng: NaN };

const parsePoint = text =>
  text.trim() === '' ? NO_POINT : (parseCoordinatePair(text) ?? INVALID_POINT);

const describePoint = point =>
  hasCoordinates(point) ? `${point.lat}, ${point.lng}` : '';

/** Edits `lat` and `lng` of the address at `name` as one pair. */
const CoordinatesField = ({ form, name }) => {
  const { t } = useTranslation();
  const { location } = useDevice();
  const format = useFormatter();
  const { notifyProblem } = useNotifier();
  const latitude = useController({
    control: form.control,
    name: `${name}.lat`,
  });
  const longitude = useController({
    control: form.control,
    name: `${name}.lng`,
  });
  const hasError = latitude.fieldState.invalid || longitude.fieldState.invalid;

  const inputProps = useParsedInput({
    value: { lat: latitude.field.value, lng: longitude.field.value },
    parse: parsePoint,
    format: describePoint,
    onChange({ lat, lng }) {
      latitude.field.onChange(lat);
      longitude.field.onChange(lng);
      form.clearErrors([latitude.field.name, longitude.field.name]);
    },
  });

  const fillFromDevice = async () => {
    const isDenied =
      (await location.getPermission()) === 'denied' &&
      (await location.requestPermission()) === 'denied';
    const fix = isDenied
      ? null
      : await readCurrentFix(location, FIX_TIMEOUT_MS);
    if (!fix) {
      notifyProblem(t('admin.address.noFix'));
    } else if (isAccurateFix(fix)) {
      inputProps.onChange(`${fix.lat.toFixed(6)}, ${fix.lng.toFixed(6)}`);
    } else {
      notifyProblem(
        t('admin.address.weakFix', {
          distance: format.toDistance(fix.accuracyM),
        }),
      );
    }
  };

  return (
    <>
      <TextField
        icon="map-marker-outline"
        label={t('admin.fields.coordinates')}
        hint={t('admin.hints.coordinates')}
        error={hasError ? t('admin.address.invalidCoordinates') : undefined}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        maxLength={limits.nameLength}
        {...inputProps}
      />
      <Button
        variant="secondary"
        icon="crosshairs-gps"
        label={t('admin.address.useMyLocation')}
        onPress={fillFromDevice}
      />
    </>
  );
};

export default CoordinatesField;
