import { useState } from 'react';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Circle, Line, Polygon, Polyline, Svg } from 'react-native-svg';

export const PLOT_HEIGHT = 120;
export const GRID_SCORES = [1, 0.5, 0];

const PLOT_INSET = 7;
const POINT_RADIUS = 5;

function getY(score) {
  return PLOT_INSET + (1 - score) * (PLOT_HEIGHT - 2 * PLOT_INSET);
}

/** Draws `scores` (fractions) as an evenly spaced line. A single score is a centred point. */
export function ScorePlot({ scores }) {
  const { colors, tones } = useTheme();
  const [width, setWidth] = useState(0);
  const lastIndex = scores.length - 1;
  const getX = (index) =>
    lastIndex === 0 ? width / 2 : PLOT_INSET + (index / lastIndex) * (width - 2 * PLOT_INSET);
  const linePoints = scores.map((score, index) => `${getX(index)},${getY(score)}`).join(' ');
  const areaPoints = `${getX(0)},${getY(0)} ${linePoints} ${getX(lastIndex)},${getY(0)}`;
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Svg width={width} height={PLOT_HEIGHT}>
        {GRID_SCORES.map((score) => (
          <Line
            key={score}
            x1={0}
            x2={width}
            y1={getY(score)}
            y2={getY(score)}
            stroke={colors.outlineVariant}
          />
        ))}
        <Polygon points={areaPoints} fill={tones.primary.container} />
        <Polyline
          points={linePoints}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        <Circle
          cx={getX(lastIndex)}
          cy={getY(scores[lastIndex])}
          r={POINT_RADIUS}
          fill={colors.primary}
        />
      </Svg>
    </View>
  );
}
