import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import {
  BODY_HEIGHT,
  BODY_OUTLINE_PATH,
  BODY_WIDTH,
  getInjuryMarkers,
} from '../../../../rules/bodyOutline';
import { fonts, palette, radii, space } from '../../../styles/theme';

const MARKER_SIZE = 20;
const MARKER_BOX_WIDTH = 80;

// A face and collarbones on the front; a spine and shoulder blades on the back.
const landmarkPaths = {
  front:
    'M110 27v3 M130 27v3 M112 43q8 6 16 0 M96 100q12 7 20 4 M144 100q-12 7-20 4 M120 206v3',
  back: 'M120 86v132 M100 112q8 20-6 34 M140 112q-8 20 6 34 M120 242v26',
};

const BodyFigure = ({ side, injuries, scale = 1 }) => (
  <View aria-hidden>
    <Svg
      width={BODY_WIDTH * scale}
      height={BODY_HEIGHT * scale}
      viewBox={`0 0 ${BODY_WIDTH} ${BODY_HEIGHT}`}
    >
      <Path
        d={BODY_OUTLINE_PATH}
        fill={palette.brandTint}
        stroke={palette.faint}
        strokeWidth={2}
      />
      <Path
        d={landmarkPaths[side]}
        fill="none"
        stroke={palette.faint}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </Svg>
    {getInjuryMarkers(injuries, side).map(({ x, y, label }) => (
      <View
        key={label}
        style={[styles.markerBox, { left: x * scale, top: y * scale }]}
      >
        <View style={styles.marker}>
          <Text allowFontScaling={false} style={styles.markerText}>
            {label}
          </Text>
        </View>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  markerBox: {
    position: 'absolute',
    alignItems: 'center',
    width: MARKER_BOX_WIDTH,
    marginLeft: -MARKER_BOX_WIDTH / 2,
    marginTop: -MARKER_SIZE / 2,
  },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MARKER_SIZE,
    minHeight: MARKER_SIZE,
    paddingHorizontal: space.xs,
    borderRadius: radii.pill,
    backgroundColor: palette.bad,
  },
  markerText: { fontFamily: fonts.bold, fontSize: 12, color: palette.surface },
});

export default BodyFigure;
