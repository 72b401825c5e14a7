import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import AppText from '../src/components/common/AppText';
import Button from '../src/components/common/Button';
import Sheet from '../src/components/common/Sheet';
import Touchable from '../src/components/common/Touchable';

const valueFormats = { date: 'YYYY-MM-DD', time: 'HH:mm' };

// The picker works in the device's zone. Only its wall-clock reading is used.
const DateTimeInput = ({
  mode,
  value,
  onChange,
  label,
  displayText,
  textStyle,
}) => {
  const { t, i18n } = useTranslation();
  const [pendingDate, setPendingDate] = useState(null);
  const commitDate = date => onChange(moment(date).format(valueFormats[mode]));

  const openPicker = () => {
    const date = value
      ? moment(value, valueFormats[mode]).toDate()
      : new Date();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode,
        value: date,
        onValueChange: (event, pickedDate) => commitDate(pickedDate),
      });
    } else {
      setPendingDate(date);
    }
  };

  const confirmDate = () => {
    commitDate(pendingDate);
    setPendingDate(null);
  };

  return (
    <>
      <Touchable
        aria-label={`${label}: ${displayText}`}
        onPress={openPicker}
        style={styles.trigger}
      >
        <AppText style={textStyle}>{displayText}</AppText>
      </Touchable>
      {pendingDate && (
        <Sheet
          title={label}
          onClose={() => setPendingDate(null)}
          footer={<Button label={t('common.done')} onPress={confirmDate} />}
        >
          <DateTimePicker
            mode={mode}
            display="spinner"
            themeVariant="light"
            locale={i18n.language}
            value={pendingDate}
            onValueChange={(event, date) => setPendingDate(date)}
          />
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  trigger: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
});

export default DateTimeInput;
