import sumBy from 'lodash/sumBy';
import { StyleSheet, Text, View } from 'react-native';
import { fonts, radii, tones } from '../../styles/theme';

const monogramTones = [tones.brand, tones.good, tones.notice, tones.caution];

const Monogram = ({ name, size = 42 }) => {
  const [firstLetter, ...laterLetters] = name
    .split(/\s+/)
    .map(([letter]) => letter);
  const nameSum = sumBy([...name], character => character.codePointAt(0));
  const { color, tint } = monogramTones[nameSum % monogramTones.length];

  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: tint },
      ]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.letters, { color, fontSize: size * 0.36 }]}
      >
        {firstLetter}
        {laterLetters.at(-1)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  letters: { fontFamily: fonts.extraBold, textTransform: 'uppercase' },
});

export default Monogram;
