import Svg, { Circle, G, Path, Text } from 'react-native-svg';

import { colors, fonts, memberColors } from '../../global/theme.js';

const HIKERS = [
  { initial: 'A', x: 74, y: 128, color: memberColors[3].value },
  { initial: 'B', x: 168, y: 102, color: memberColors[1].value },
  { initial: 'C', x: 232, y: 52, color: memberColors[0].value },
];

export function TrailIllustration() {
  return (
    <Svg aria-hidden width="100%" height={168} viewBox="0 0 350 168">
      <Circle cx={304} cy={34} r={18} fill={colors.onBrandBorder} />
      <Path d="M0 156 88 52l40 42 26-24 84 86z" fill={colors.onBrandFill} />
      <Path d="M96 156 232 8l56 70 20-16 42 94z" fill={colors.onBrandFill} />
      <Path
        d="M26 148c22-2 28-16 48-20s40 10 60 2 16-22 34-28 44 2 54-14-4-22 10-36"
        fill="none"
        stroke={colors.onBrand}
        strokeWidth={3}
        strokeDasharray="1 8"
        strokeLinecap="round"
      />
      {HIKERS.map(({ initial, x, y, color }) => (
        <G key={initial}>
          <Circle cx={x} cy={y} r={23} fill={colors.onBrandFill} />
          <Circle cx={x} cy={y} r={15} fill={color} stroke={colors.onBrand} strokeWidth={2.5} />
          <Text
            x={x}
            y={y + 5}
            fill={colors.onBrand}
            fontFamily={fonts.numericBold}
            fontSize={14}
            textAnchor="middle"
          >
            {initial}
          </Text>
        </G>
      ))}
    </Svg>
  );
}
