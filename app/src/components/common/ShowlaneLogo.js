import { Path, Rect, Svg } from 'react-native-svg';
import { useColours } from '../../contexts/ThemeContext';

const LANE_PATH = 'M18 12 L11 36 M30 12 L37 36 M24 12 V14.5 M24 21 V25 M24 31.5 V36';

export const ShowlaneLogo = ({ size = 44 }) => {
  const { accent, onAccent } = useColours();
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Rect width={48} height={48} rx={13} fill={accent} />
      <Path d={LANE_PATH} stroke={onAccent} strokeWidth={3.6} strokeLinecap="round" />
    </Svg>
  );
};
