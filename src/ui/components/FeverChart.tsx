import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Path, Svg, Text as SvgText } from 'react-native-svg';

import { chartLabels, chartShapes, LABEL_SIZE, markerPath } from '../../domain/chart/drawing';
import {
  layoutChart,
  nearestMark,
  type ChartLayout,
  type ChartSpec,
  type Point,
} from '../../domain/chart/layout';
import { MEDICINES, type LogEntry } from '../../domain/records';
import { medicineName } from '../../i18n/dosePhrases';
import { useWords } from '../hooks/appContext';
import { Card } from '../primitives/Card';
import { Row } from '../primitives/Layout';
import { Text } from '../primitives/Text';
import { withOpacity } from '../theme/palette';
import { usePalette } from '../theme/theme';
import { RADIUS, SPACE, TYPE } from '../theme/tokens';

interface FeverChartProps {
  spec: Omit<ChartSpec, 'width'>;
  /** The chart in a sentence, for a screen reader. */
  summary: string;
  selected?: LogEntry;
  onSelect?(entry: LogEntry): void;
}

const HALO = 24;

function Drawing({ layout }: { layout: ChartLayout }) {
  const { format } = useWords();
  const palette = usePalette();
  const shapes = chartShapes(layout, {
    line: palette.text,
    grid: withOpacity(palette.outline, 0.2),
    paper: palette.card,
    band: (severity) => withOpacity(palette.severityFill[severity], 0.15),
    dot: (severity) => palette.severityFill[severity],
    medicine: (medicine) => palette.medicine[medicine],
  });
  return (
    <Svg width={layout.width} height={layout.height}>
      {shapes.map((shape, index) => (
        <Path key={index} strokeLinejoin="round" {...shape} />
      ))}
      {chartLabels(layout, format).map(({ text, ...position }, index) => (
        <SvgText
          key={index}
          {...position}
          fill={palette.second}
          fontSize={LABEL_SIZE}
          fontFamily={TYPE.small.fontFamily}
        >
          {text}
        </SvgText>
      ))}
    </Svg>
  );
}

function Legend() {
  const words = useWords();
  const palette = usePalette();
  return (
    <Row gap="l" spread style={styles.legend}>
      {MEDICINES.map((medicine) => (
        <Row key={medicine}>
          <Svg width={14} height={14} aria-hidden>
            <Path d={markerPath(medicine, { x: 7, y: 7 })} fill={palette.medicine[medicine]} />
          </Svg>
          <Text variant="small" tone="second">
            {medicineName(words, medicine)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

export function FeverChart({ spec, summary, selected, onSelect }: FeverChartProps) {
  const palette = usePalette();
  const stayStill = useReducedMotion();
  const [width, setWidth] = useState(0);
  // A drag changes the selection many times a second, and must not redraw the chart under it.
  const layout = useMemo(() => layoutChart({ ...spec, width }), [spec, width]);
  const drawing = useMemo(() => layout.width > 0 && <Drawing layout={layout} />, [layout]);
  const mark = layout.marks.find(({ entry }) => entry.id === selected?.id);

  function pick(touch: Point) {
    const nearest = nearestMark(layout, touch);
    if (nearest) onSelect?.(nearest.entry);
  }
  // The drag waits for sideways movement, so that the page still scrolls under a thumb.
  const drag = Gesture.Pan().runOnJS(true).activeOffsetX([-SPACE.s, SPACE.s]).onStart(pick).onUpdate(pick);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(SPACE.s).onStart(pick);

  return (
    <Card style={styles.card}>
      <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={summary}
          collapsable={false}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
          style={{ height: spec.height }}
        >
          {drawing}
          {mark && drawing && (
            <Animated.View
              style={[
                styles.halo,
                {
                  borderColor: palette.text,
                  transform: [{ translateX: mark.x - HALO / 2 }, { translateY: mark.y - HALO / 2 }],
                },
                { transitionProperty: 'transform', transitionDuration: stayStill ? 0 : 120 },
              ]}
            />
          )}
        </View>
      </GestureDetector>
      <Legend />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACE.xs, paddingVertical: SPACE.m },
  legend: { justifyContent: 'center', paddingHorizontal: SPACE.m },
  halo: {
    position: 'absolute',
    width: HALO,
    height: HALO,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    pointerEvents: 'none',
  },
});
