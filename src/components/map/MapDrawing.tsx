import { memo, type ReactNode } from 'react';
import { Platform } from 'react-native';
import Svg, { G, Path, Rect, Text as SvgText } from 'react-native-svg';

import type { Audit } from '@/audit/audit';
import type { Scene } from '@/map/scene';
import { CATEGORIES } from '@/project/records';
import { usePalette } from '@/theme/themed';

const POINT_RADIUS = 5;
// A browser sets SVG text in a serif face unless told otherwise.
const SYSTEM_FONT = Platform.select({ web: '-apple-system, "Segoe UI", Roboto, sans-serif' });

// Shapes of one style share a path, so that a frame updates few nodes.
const xy = (x: number, y: number): string => `${x.toFixed(1)} ${y.toFixed(1)}`;
const upright = (x: number, top: number, bottom: number): string => `M${xy(x, top)}V${bottom}`;
const ring = (x: number, y: number, r: number): string =>
  `M${xy(x - r, y)}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
const pin = (x: number, top: number): string => `M${xy(x, top + 6)}l4 -7h-8z`;
const wedge = (x: number, base: number): string => `M${xy(x, base - 8)}l5 8h-10z`;

interface LayerProps {
  readonly scene: Scene;
}

function Grid({ scene: { viewport, bands, scale, ruler, meterXs } }: LayerProps): ReactNode {
  const palette = usePalette();
  const { meterTop, rulerTop } = bands;
  const rulerLines = (isBarLine: boolean): string =>
    ruler
      .map((mark) => (mark.isBarLine === isBarLine ? upright(mark.x, 0, rulerTop + 4) : ''))
      .join('');
  const bpmLines = scale.gridBpms
    .map((bpm) => `M${xy(0, scale.yOf(bpm))}H${viewport.width}`)
    .join('');
  return (
    <>
      <Rect width={viewport.width} height={Math.max(0, rulerTop)} fill={palette.band} />
      <Path d={rulerLines(false)} stroke={palette.gridLine} strokeOpacity={0.45} />
      <Path d={rulerLines(true) + bpmLines} stroke={palette.gridLine} />
      <Path
        d={meterXs.map((x) => upright(x, meterTop + 20, rulerTop)).join('')}
        stroke={palette.grey}
        strokeWidth={1.5}
      />
    </>
  );
}

function AxisNumbers({ scene: { bands, scale, ruler } }: LayerProps): ReactNode {
  const palette = usePalette();
  const tempi = scale.gridBpms.map((bpm) => (
    <SvgText key={bpm} x={26} y={scale.yOf(bpm) - 5}>
      {bpm === scale.gridBpms.at(-1) ? `${bpm} BPM` : String(bpm)}
    </SvgText>
  ));
  return (
    <G fill={palette.grey} fontSize={11} fontFamily={SYSTEM_FONT}>
      {/* A halo keeps the numbers legible where the contour crosses them. */}
      <G stroke={palette.band} strokeWidth={3} strokeOpacity={0.8} strokeLinejoin="round">
        {tempi}
      </G>
      {tempi}
      {ruler
        .filter(({ label }) => label !== undefined)
        .map(({ x, label }, index) => (
          <SvgText key={`ruler-${index}`} x={x} y={bands.rulerTop + 17} textAnchor="middle">
            {label}
          </SvgText>
        ))}
    </G>
  );
}

function MarkerLines({ scene: { markerLines, bands } }: LayerProps): ReactNode {
  const palette = usePalette();
  return CATEGORIES.flatMap((category) =>
    [true, false].map((isInCrowd) => {
      const lines = markerLines.filter(
        (line) => line.category === category && line.isInCrowd === isInCrowd,
      );
      if (lines.length === 0) return null;
      const path = lines
        .map(({ x, top }) => pin(x, top) + upright(x, top, bands.rulerTop))
        .join('');
      return (
        <Path
          key={`${category}-${isInCrowd}`}
          testID="marker-lines"
          d={path}
          fill={palette[category]}
          stroke={palette[category]}
          strokeOpacity={isInCrowd ? 0.3 : 0.8}
        />
      );
    }),
  );
}

function Contour({ scene: { contour, scale, bands, points } }: LayerProps): ReactNode {
  const { accentLine } = usePalette();
  const line = `M${contour.map(({ x, bpm }) => xy(x, scale.yOf(bpm))).join('L')}`;
  const isDense = points.length === 0 && contour.length > 200;
  return (
    <>
      <Path
        d={`${line}V${bands.rulerTop}H${contour[0]!.x}z`}
        fill={accentLine}
        fillOpacity={0.18}
      />
      <Path
        testID="contour"
        d={line}
        fill="none"
        stroke={accentLine}
        strokeWidth={isDense ? 1 : 2}
        strokeLinejoin="bevel"
      />
    </>
  );
}

interface MapDrawingProps extends LayerProps {
  readonly height: number;
  readonly flagged: Audit['flagged'];
}

export const MapDrawing = memo(function MapDrawing({
  scene,
  height,
  flagged,
}: MapDrawingProps): ReactNode {
  const palette = usePalette();
  const { viewport, bands, points, flaggedXs } = scene;
  return (
    <Svg width={viewport.width} height={height}>
      <Grid scene={scene} />
      <MarkerLines scene={scene} />
      <Contour scene={scene} />
      <AxisNumbers scene={scene} />
      {([undefined, 'warning', 'fail'] as const).map((severity) => (
        <Path
          key={severity ?? 'sound'}
          d={points
            .map(({ entry, x, y }) =>
              flagged.get(entry) === severity ? ring(x, y, POINT_RADIUS) : '',
            )
            .join('')}
          fill={palette.page}
          stroke={palette[severity ?? 'accentLine']}
          strokeWidth={2}
        />
      ))}
      {(['warning', 'fail'] as const).map((severity) => (
        <Path
          key={severity}
          d={flaggedXs[severity].map((x) => wedge(x, bands.rulerTop)).join('')}
          fill={palette[severity]}
        />
      ))}
    </Svg>
  );
});
