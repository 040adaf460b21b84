import { useId, useMemo, useState } from 'react';
import {
  StyleSheet,
  View,
  type GestureResponderEvent,
  type LayoutChangeEvent,
} from 'react-native';
import Svg, {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';

import { useAppTheme } from '../../hooks/useAppTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { radii, spacing } from '../../styles/theme';
import { computeChartGeometry } from '../../utils/chartGeometry';
import { AppText } from './AppText';

interface ChartPoint {
  /** Only positions the point, so floating-point precision suffices. */
  value: number;
  /** The exact value as the tooltip shows it. */
  valueLabel: string;
  label: string;
}

interface AreaChartProps {
  /** Starts the text alternative. */
  title: string;
  /** Evenly spaced points. Nothing is drawn for fewer than two. */
  points: ChartPoint[];
  height?: number;
}

export function AreaChart({ title, points, height = 130 }: AreaChartProps) {
  const { t } = useTranslation();
  const { colors, shadows } = useAppTheme();
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const [touchX, setTouchX] = useState<number | null>(null);
  const geometry = useMemo(
    () =>
      points.length < 2
        ? null
        : computeChartGeometry(
            points.map((point) => point.value),
            width,
            height,
          ),
    [points, width, height],
  );

  const measureWidth = (event: LayoutChangeEvent) =>
    setWidth(event.nativeEvent.layout.width);

  if (!geometry) {
    return <View onLayout={measureWidth} style={{ height }} />;
  }

  const isTouched = touchX !== null;
  const lastIndex = points.length - 1;
  const markerIndex = isTouched ? geometry.findNearestIndex(touchX) : lastIndex;
  const [markerX, markerY] = geometry.coordinates[markerIndex];
  const tooltipPosition =
    markerX > width / 2
      ? { right: width - markerX + spacing.md }
      : { left: markerX + spacing.md };
  const trackTouch = (event: GestureResponderEvent) =>
    setTouchX(event.nativeEvent.locationX);
  const clearTouch = () => setTouchX(null);

  return (
    <View
      accessible
      role="img"
      aria-label={t('common.chartSummary', {
        title,
        firstValue: points[0].valueLabel,
        firstLabel: points[0].label,
        lastValue: points[lastIndex].valueLabel,
        lastLabel: points[lastIndex].label,
      })}
      onLayout={measureWidth}
      onStartShouldSetResponder={() => true}
      onResponderGrant={trackTouch}
      onResponderMove={trackTouch}
      onResponderRelease={clearTouch}
      onResponderTerminate={clearTouch}
      style={[styles.container, { height }]}
    >
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop
              offset="0"
              stopColor={colors.gradientEnd}
              stopOpacity={0.32}
            />
            <Stop offset="1" stopColor={colors.gradientEnd} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={geometry.areaPath} fill={`url(#${gradientId})`} />
        <Path
          d={geometry.linePath}
          fill="none"
          stroke={colors.gradientEnd}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        {isTouched && (
          <Line
            x1={markerX}
            x2={markerX}
            y1={0}
            y2={height}
            stroke={colors.textSecondary}
            strokeDasharray="3 4"
          />
        )}
        <Circle
          cx={markerX}
          cy={markerY}
          r={6}
          fill={colors.surface}
          stroke={colors.gradientEnd}
          strokeWidth={4}
        />
      </Svg>
      {isTouched && (
        <View
          style={[
            styles.tooltip,
            tooltipPosition,
            { backgroundColor: colors.background, boxShadow: shadows.raised },
          ]}
        >
          <AppText variant="labelLarge">
            {points[markerIndex].valueLabel}
          </AppText>
          <AppText variant="bodySmall" tone="textSecondary">
            {points[markerIndex].label}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Children receive no touches, so locationX is always relative to the container.
  container: { pointerEvents: 'box-only' },
  tooltip: {
    position: 'absolute',
    top: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
  },
});
