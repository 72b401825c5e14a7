import sumBy from 'lodash/sumBy';
import { StyleSheet, Text, View } from 'react-native';
import { fonts, radii, tones } from '../../styles/theme';

const DEFAULT_SIZE = 42;
const FONT_SIZE_RATIO = 0.36;

const Monogram = ({ name, size }) => {
  const [firstLetter, ...laterLetters] = name
    .split(/\s+/)
    .map(([letter]) => letter);
  const nameSum = sumBy([...name], character => character.codePointAt(0));
  const toneStyle = toneStyles[nameSum % toneStyles.length];

  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        toneStyle.circle,
        size && { width: size, height: size },
      ]}
    >
      <Text
        allowFontScaling={false}
        style={[
          styles.letters,
          toneStyle.letters,
          size && { fontSize: size * FONT_SIZE_RATIO },
        ]}
      >
        {firstLetter}
        {laterLetters.at(-1)}
      </Text>
    </View>
  );
};

const toneStyles = [tones.brand, tones.good, tones.notice, tones.caution].map(
  ({ color, tint }) =>
    StyleSheet.create({
      circle: { backgroundColor: tint },
      letters: { color },
    }),
);
const styles = StyleSheet.create({
  circle: {
    width: DEFAULT_SIZE,
    height: DEFAULT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  letters: {
    fontFamily: fonts.extraBold,
    fontSize: DEFAULT_SIZE * FONT_SIZE_RATIO,
    textTransform: 'uppercase',
  },
});

export default Monogram;
