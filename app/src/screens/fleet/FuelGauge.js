import { MAX_FUEL_LEVEL } from '@showlane/domain/fleet/bookingRules';
import times from 'lodash/times';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, Line, Path, Svg, Text as SvgText } from 'react-native-svg';
import { FONTS } from '../../constants/theme';
import { useColours } from '../../contexts/ThemeContext';

const VIEW_WIDTH = 200;
const VIEW_HEIGHT = 112;
const CENTRE = { x: 100, y: 100 };
const ARC_RADIUS = 88;
const ARC_PROPS = { fill: 'none', strokeWidth: 14, strokeLinecap: 'round' };
const NEEDLE_LENGTH = 62;
const NEEDLE_WIDTH = 4;
const PIVOT_RADIUS = 6;
const TICK_RADII = { outer: 75, minor: 71, major: 66 };
const TICK_INTERVAL_COUNT = 8;
const LABEL_OFFSET = { x: 50, y: -10 };
const RESERVE_LEVEL = 15;

/** Returns the point at `radius` from the centre, from 0 on the left to 100 on the right. */
function getDialPoint(level, radius) {
  const angle = (Math.PI * level) / MAX_FUEL_LEVEL;
  return { x: CENTRE.x - radius * Math.cos(angle), y: CENTRE.y - radius * Math.sin(angle) };
}

function buildArcPath(level) {
  const start = getDialPoint(0, ARC_RADIUS);
  const end = getDialPoint(level, ARC_RADIUS);
  return `M ${start.x} ${start.y} A ${ARC_RADIUS} ${ARC_RADIUS} 0 0 1 ${end.x} ${end.y}`;
}

const RadialLine = ({ level, innerRadius, outerRadius, ...lineProps }) => {
  const inner = getDialPoint(level, innerRadius);
  const outer = getDialPoint(level, outerRadius);
  return (
    <Line
      x1={inner.x}
      y1={inner.y}
      x2={outer.x}
      y2={outer.y}
      strokeLinecap="round"
      {...lineProps}
    />
  );
};

const Needle = ({ level }) => {
  const { card, text } = useColours();
  const strokeProps = { stroke: text, strokeWidth: NEEDLE_WIDTH };

  return (
    <>
      <RadialLine level={level} innerRadius={0} outerRadius={NEEDLE_LENGTH} {...strokeProps} />
      <Circle cx={CENTRE.x} cy={CENTRE.y} r={PIVOT_RADIUS} fill={card} {...strokeProps} />
    </>
  );
};

/** A dial for `level`, a percentage or null for no reading. Its parent gives the value as text. */
export const FuelGauge = ({ level, width }) => {
  const { t } = useTranslation();
  const colours = useColours();
  const labelProps = {
    y: CENTRE.y + LABEL_OFFSET.y,
    fill: colours.secondary,
    fontFamily: FONTS.semibold,
    fontSize: 14,
    textAnchor: 'middle',
  };

  return (
    <View aria-hidden style={{ width, aspectRatio: VIEW_WIDTH / VIEW_HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
        <Path d={buildArcPath(MAX_FUEL_LEVEL)} stroke={colours.control} {...ARC_PROPS} />
        {level > 0 && (
          <Path
            d={buildArcPath(level)}
            stroke={level <= RESERVE_LEVEL ? colours.danger : colours.accent}
            {...ARC_PROPS}
          />
        )}
        {times(TICK_INTERVAL_COUNT + 1, (index) => (
          <RadialLine
            key={index}
            level={(index * MAX_FUEL_LEVEL) / TICK_INTERVAL_COUNT}
            innerRadius={index % 2 === 0 ? TICK_RADII.major : TICK_RADII.minor}
            outerRadius={TICK_RADII.outer}
            stroke={colours.border}
            strokeWidth={2}
          />
        ))}
        <SvgText x={CENTRE.x - LABEL_OFFSET.x} {...labelProps}>
          {t('fleet.fuel.emptyMark')}
        </SvgText>
        <SvgText x={CENTRE.x + LABEL_OFFSET.x} {...labelProps}>
          {t('fleet.fuel.fullMark')}
        </SvgText>
        {level !== null && <Needle level={level} />}
      </Svg>
    </View>
  );
};
