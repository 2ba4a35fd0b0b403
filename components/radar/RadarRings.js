import Svg, { Circle, G, Line, Text as SvgText } from 'react-native-svg';

import { colors, fonts } from '../../global/theme.js';
import { getRadarPoint, OWN_DOT_SIZE } from '../../shared/domain/radarLayout.js';

const NORTH_MARK_OFFSET = 13;
const BASELINE_OFFSET = 5;
const STROKE = { stroke: colors.action, strokeOpacity: 0.28 };

/** The radar's background, with this phone at the origin. */
export function RadarRings({
  viewport: { width, height },
  radius,
  rings,
  headingDeg,
  isOwnPositionFresh,
}) {
  const northPoint = getRadarPoint(radius + NORTH_MARK_OFFSET, -headingDeg);

  return (
    <Svg aria-hidden width={width} height={height}>
      <G transform={`translate(${width / 2} ${height / 2})`}>
        {rings.map((ring) => (
          <Circle
            key={ring.label}
            r={ring.radius}
            fill={colors.action}
            fillOpacity={0.04}
            {...STROKE}
          />
        ))}
        <G transform={`rotate(${-headingDeg})`}>
          <Line x1={-radius} x2={radius} {...STROKE} />
          <Line y1={-radius} y2={radius} {...STROKE} />
        </G>
        {rings
          .filter((ring) => ring.labelBox !== null)
          .map((ring) => (
            <SvgText
              key={ring.label}
              x={ring.labelBox.x}
              y={ring.labelBox.y + BASELINE_OFFSET}
              textAnchor="middle"
              fontFamily={fonts.numeric}
              fontSize={12}
              fill={colors.secondaryText}
            >
              {ring.label}
            </SvgText>
          ))}
        <SvgText
          x={northPoint.x}
          y={northPoint.y + BASELINE_OFFSET}
          textAnchor="middle"
          fontFamily={fonts.numericBold}
          fontSize={13}
          fill={colors.text}
        >
          N
        </SvgText>
        <Circle
          r={OWN_DOT_SIZE / 2}
          fill={isOwnPositionFresh ? colors.action : colors.surface}
          stroke={isOwnPositionFresh ? colors.surface : colors.action}
          strokeWidth={2}
        />
      </G>
    </Svg>
  );
}
