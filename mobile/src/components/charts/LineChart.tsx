import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radius, size, space } from '@/constants/tokens';
import { Card } from '../ui/Card';
import { usePalette } from '../ui/theme';
import { Crosshair } from './Crosshair';
import { InspectionSurface } from './InspectionSurface';
import { layOutChart, type ChartLayout, type PanelLayout } from './layOutChart';
import { Legend, type LegendEntry } from './Legend';
import { Plot } from './Plot';
import type { Pixel } from './surfaceProps';
import type { ChartAxis, ChartMarks, ChartPanel, Reading } from './types';

interface Inspection {
  /** What the chart shows, in a sentence, for screen readers. */
  summary: string;
  /** The heading of the floating card, usually the point's date. */
  titleAt: (index: number) => string;
  /** Lines for the floating card, after each series' own. */
  moreReadings?: (index: number) => readonly Reading[];
  onInspect?: (index: number | null) => void;
  onPressPoint?: (index: number) => void;
}

interface Props extends Inspection, ChartAxis, ChartMarks {
  /** Stacked, with one shared crosshair. Every series has the same number of points. */
  panels: readonly ChartPanel[];
  /** A label under the chart. A position is the point's index unless `positions` is given. */
  formatPosition: (position: number) => string;
  /** Explains shades, markers or a band, after the series. */
  moreLegend?: readonly LegendEntry[];
  /** Inside the card, above the chart. */
  children?: ReactNode;
}

export function LineChart(props: Props): ReactElement {
  const { panels, positions, span, shades, markers, formatPosition, moreLegend = [], children } = props;
  const palette = usePalette();
  // Close to the measured width on a phone, so that the chart draws on its first frame.
  const guess = Math.min(useWindowDimensions().width, size.content) - 2 * (space.md + space.snug + 1);
  const [measured, setMeasured] = useState<number | null>(null);
  const layout = layOutChart(panels, { positions, span }, measured ?? guess, palette);
  const named = layout.panels.flatMap(({ panel, colors }) =>
    panel.series.length > 1 && !panel.sharesLegend
      ? panel.series.map(({ label }, index) => ({ label, color: colors[index]! }))
      : [],
  );
  const legend = [...named, ...moreLegend];
  return (
    <Card style={styles.card}>
      {children}
      <View onLayout={({ nativeEvent }) => setMeasured(nativeEvent.layout.width || null)}>
        <Inspector
          layout={layout}
          summary={props.summary}
          titleAt={props.titleAt}
          moreReadings={props.moreReadings}
          onInspect={props.onInspect}
          onPressPoint={props.onPressPoint}
        >
          <Plot layout={layout} formatPosition={formatPosition} shades={shades} markers={markers} />
        </Inspector>
      </View>
      {legend.length > 0 && <Legend entries={legend} />}
    </Card>
  );
}

function readingsAt(panels: readonly PanelLayout[], index: number): Reading[] {
  return panels.flatMap(({ panel, colors }) =>
    panel.series.flatMap(({ label, values }, order) =>
      Number.isNaN(values[index])
        ? []
        : { label, value: panel.formatValue(values[index]!, index, order), color: colors[order] },
    ),
  );
}

function Inspector(props: Inspection & { layout: ChartLayout; children: ReactNode }): ReactElement {
  const { layout, summary, titleAt, moreReadings, onInspect, onPressPoint, children } = props;
  const { count, indexAt } = layout.across;
  const [chosen, setChosen] = useState<number | null>(null);
  const [panelOrder, setPanelOrder] = useState(0);
  const index = chosen !== null && chosen < count ? chosen : null;

  function choose(next: number | null): void {
    if (next === index || count === 0) return;
    setChosen(next);
    onInspect?.(next);
  }

  function point(pixel: Pixel | null): void {
    setPanelOrder(pixel ? layout.panels.findLastIndex(({ top }) => top <= pixel.y) : 0);
    choose(pixel && indexAt(pixel.x));
  }

  function tap(pixel: Pixel | null): void {
    const tapped = pixel ? indexAt(pixel.x) : index;
    if (tapped !== null) onPressPoint?.(tapped);
  }

  // The first panel may have scrolled out of sight, so a lower one gets a short card of its own.
  function cardAt(at: number): { index: number; title: string; top: number; readings: Reading[] } {
    const all = readingsAt(layout.panels, at);
    const lower = panelOrder > 0 ? layout.panels[panelOrder] : undefined;
    const readings = lower
      ? [...all.slice(0, 1), ...readingsAt([lower], at)]
      : [...all, ...(moreReadings?.(at) ?? [])];
    return { index: at, title: titleAt(at), top: lower ? lower.top - space.md : 0, readings };
  }

  const card = index === null ? null : cardAt(index);
  const spoken =
    card && [card.title, ...card.readings.map(({ label, value }) => `${label} ${value}`)].join(', ');
  return (
    <InspectionSurface
      summary={summary}
      spokenReading={spoken ?? undefined}
      onPoint={point}
      onTap={onPressPoint && tap}
      onStep={(direction) =>
        choose(index === null ? count - 1 : Math.min(count - 1, Math.max(0, index + direction)))
      }
    >
      {children}
      {card && <Crosshair layout={layout} {...card} />}
    </InspectionSurface>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: radius.hero, padding: space.snug } });
