import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { palette } from '../../styles/theme';

const Logo = ({ size }) => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
    <Rect width={64} height={64} rx={18} fill={palette.brand} />
    <Path
      d="M21 17v30M21 33c11 0 18-4 22-13M21 33c11 0 18 4 22 12"
      fill="none"
      stroke={palette.surface}
      strokeWidth={5.5}
      strokeLinecap="round"
    />
    <Circle cx={44} cy={19} r={5.5} fill="#6EE7B7" />
    <Circle cx={44} cy={45} r={5.5} fill={palette.surface} />
  </Svg>
);

export default Logo;
