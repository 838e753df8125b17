import { useId, type ReactElement } from 'react';
import { Platform } from 'react-native';
import Svg, { Defs, G, Line, LinearGradient, Path, Rect, Stop, Text } from 'react-native-svg';
import { space, SYSTEM_FONT } from '@/constants/tokens';
import { usePalette } from '../ui/theme';
import { seriesPaths } from './geometry';
import { AXIS_FONT_SIZE, type ChartLayout, type PanelLayout } from './layOutChart';
import type { ChartMarks } from './types';

const AXIS_TEXT = { fontSize: AXIS_FONT_SIZE, fontFamily: Platform.select({ web: SYSTEM_FONT }) };
const TICK_GAP = 18;

interface Props extends ChartMarks {
  layout: ChartLayout;
  formatPosition: (position: number) => string;
}

/** The part of a chart that stays still while it is inspected. */
export function Plot({ layout, formatPosition, ...marks }: Props): ReactElement {
  const { quiet } = usePalette();
  const { width, height, across, panels } = layout;
  const [first, last] = across.span;
  const positions = first === last ? [first] : [first, Math.floor((first + last) / 2), last];
  const dates = positions
    .map((position) => ({ position, label: formatPosition(position) }))
    .filter(({ label }, index, all) => index !== 1 || (label !== all[0]!.label && label !== all[2]!.label));
  const anchor = (position: number): 'start' | 'middle' | 'end' =>
    first === last || (position > first && position < last) ? 'middle' : position === first ? 'start' : 'end';
  return (
    <Svg width={width} height={height} aria-hidden>
      {panels.map((placed, index) => (
        <G key={index}>
          <Backdrop layout={layout} placed={placed} {...marks} />
          {placed.panel.series
            .map((_, series) => <SeriesShape key={series} layout={layout} placed={placed} index={series} />)
            .reverse()}
        </G>
      ))}
      {dates.map(({ position, label }) => (
        <Text
          key={position}
          x={across.xOf(position)}
          y={height - space.xs}
          textAnchor={anchor(position)}
          fill={quiet}
          {...AXIS_TEXT}
        >
          {label}
        </Text>
      ))}
    </Svg>
  );
}

interface PlacedPanel {
  layout: ChartLayout;
  placed: PanelLayout;
}

function Backdrop({ layout, placed, shades = [], markers = [] }: PlacedPanel & ChartMarks): ReactElement {
  const { border, quiet, text } = usePalette();
  const { left, right, across } = layout;
  const { panel, top, floor, up, tickLabels } = placed;
  const { band, title } = panel;
  const stride = Math.ceil((TICK_GAP * up.ticks.length) / (floor - top));
  const markerPaths = new Map<string, string>();
  for (const { at, color, shape } of markers) {
    const stroke = `M${across.xOf(at).toFixed(1)},${floor}V${shape === 'rule' ? top : floor - space.sm}`;
    markerPaths.set(color, (markerPaths.get(color) ?? '') + stroke);
  }
  return (
    <>
      {title ? (
        <Text x={0} y={top - space.snug} fill={text} fontWeight="600" {...AXIS_TEXT}>
          {title}
        </Text>
      ) : null}
      {band && (
        <Rect
          x={left}
          width={right - left}
          y={up.yOf(band.to)}
          height={up.yOf(band.from) - up.yOf(band.to)}
          fill={band.color}
          opacity={0.12}
        />
      )}
      {shades.map(({ from, to, color }, index) => (
        <Rect
          key={index}
          x={across.xOf(from)}
          width={Math.max(1, across.xOf(to) - across.xOf(from))}
          y={top}
          height={floor - top}
          fill={color}
          opacity={0.16}
        />
      ))}
      {up.ticks.map(
        (tick, index) =>
          index % stride === 0 && (
            <G key={tick}>
              <Line
                x1={left}
                x2={right}
                y1={up.yOf(tick)}
                y2={up.yOf(tick)}
                stroke={border}
                strokeDasharray="4 4"
              />
              <Text
                x={left - space.sm}
                y={up.yOf(tick) + space.xs}
                textAnchor="end"
                fill={quiet}
                {...AXIS_TEXT}
              >
                {tickLabels[index]}
              </Text>
            </G>
          ),
      )}
      {[...markerPaths].map(([color, path]) => (
        <Path key={color} d={path} stroke={color} strokeWidth={1.5} />
      ))}
    </>
  );
}

function SeriesShape({ layout, placed, index }: PlacedPanel & { index: number }): ReactElement {
  const [blue] = usePalette().series;
  const id = useId().replace(/\W/g, '');
  const { left, right, across } = layout;
  const { top, floor, up } = placed;
  const series = placed.panel.series[index]!;
  const color = placed.colors[index]!;
  const { stroke, fill, dots } = seriesPaths(series, across, up, top, floor);
  if (series.shape === 'bars') {
    return (
      <Path
        d={stroke}
        stroke={color}
        strokeWidth={Math.min(space.snug, Math.max(1, (0.6 * (right - left)) / across.count))}
        opacity={0.7}
      />
    );
  }
  const hangs = up.yOf(0) <= top;
  return (
    <>
      {fill !== undefined && (
        <>
          <Defs>
            <LinearGradient
              id={`line${id}`}
              gradientUnits="userSpaceOnUse"
              x1={left}
              x2={right}
              y1={0}
              y2={0}
            >
              <Stop offset={0} stopColor={color} />
              <Stop offset={1} stopColor={series.color ?? blue} />
            </LinearGradient>
            <LinearGradient
              id={`fill${id}`}
              gradientUnits="userSpaceOnUse"
              x1={0}
              x2={0}
              y1={hangs ? floor : top}
              y2={hangs ? top : floor}
            >
              <Stop offset={0} stopColor={color} stopOpacity={0.32} />
              <Stop offset={1} stopColor={series.color ?? blue} stopOpacity={0.02} />
            </LinearGradient>
          </Defs>
          <Path d={fill} fill={`url(#fill${id})`} />
        </>
      )}
      <Path
        d={stroke}
        fill="none"
        stroke={fill === undefined ? color : `url(#line${id})`}
        strokeWidth={index === 0 && across.count < right - left ? 2.25 : 1.5}
        strokeLinejoin="round"
        strokeDasharray={series.shape === 'dashed' ? '5 4' : undefined}
      />
      {dots && <Path d={dots} stroke={color} strokeWidth={7} strokeLinecap="round" />}
    </>
  );
}
