import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { dateSchema } from '../../../../rules/schemas/common';
import { addDays } from '../../../../rules/time';
import Button from '../../../components/common/Button';
import IconButton from '../../../components/common/IconButton';
import Row from '../../../components/common/Row';
import FieldBox from '../../../components/fields/FieldBox';
import { useDevice } from '../../../device/useDevice';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useNow';
import { inputTextStyle, palette, space } from '../../../styles/theme';

const PICKER_MIN_WIDTH = 144;
const PICKER_MAX_WIDTH = 200;

/** A toolbar that picks a date, or moves it by `stepDays`. */
const DateBar = ({ date, stepDays, action, onChange }) => {
  const { t } = useTranslation();
  const { DateTimeInput } = useDevice();
  const format = useFormatter();
  const today = useToday();
  const { fontScale } = useWindowDimensions();
  // A date that is still being typed stays here until it is a real one.
  const [typedDate, setTypedDate] = useState();
  const changeDate = value => {
    const isValid = dateSchema.safeParse(value).success;
    setTypedDate(isValid ? undefined : value);
    if (isValid) {
      onChange(value);
    }
  };

  return (
    <Row gap="none" wraps style={styles.bar}>
      <IconButton
        icon="chevron-left"
        label={t('common.previous')}
        onPress={() => changeDate(addDays(date, -stepDays))}
      />
      <View
        style={[
          styles.picker,
          {
            flexBasis: PICKER_MIN_WIDTH * fontScale,
            maxWidth: PICKER_MAX_WIDTH * fontScale,
          },
        ]}
      >
        <FieldBox>
          <DateTimeInput
            mode="date"
            label={t('common.date')}
            value={typedDate === undefined ? date : typedDate}
            onChange={changeDate}
            displayText={format.toDate(date)}
            textStyle={inputTextStyle}
          />
        </FieldBox>
      </View>
      <IconButton
        icon="chevron-right"
        label={t('common.next')}
        onPress={() => changeDate(addDays(date, stepDays))}
      />
      <Button
        variant="text"
        label={t('common.today')}
        onPress={() => changeDate(today)}
      />
      {action && <View style={styles.action}>{action}</View>}
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
  action: { flexShrink: 1, marginLeft: 'auto', marginRight: space.sm },
  picker: { flexGrow: 1, flexShrink: 1 },
});

export default DateBar;
