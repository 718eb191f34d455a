import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Line, Path, Polygon, Rect, type TextAnchor } from 'react-native-svg';

import { applyOpacity, useFormat, useTheme } from '../../../components';
import {
  type EseLayout,
  type LayoutPoint,
  listUncoveredPoints,
} from '../../../utils/studies/eseLayout';
import { createPlanProjection, selectScaleLength } from '../../../utils/studies/planProjection';
import { Drawing } from '../shared/Drawing';
import { DrawingLabel } from '../shared/DrawingLabel';

const FRAME = { width: 340, height: 224, padding: 22 };
/** Keeps the north arrow, the scale and the map button clear of the points. */
const LEGEND_HEIGHT = 40;
const MAX_SCALE_WIDTH = 80;
/** More labels than this overlap; the lists under the plan name every item. */
const MAX_LABEL_COUNT = 4;

function selectAnchor(x: number): TextAnchor {
  if (x < FRAME.width * 0.15) {
    return 'start';
  }
  return x > FRAME.width * 0.85 ? 'end' : 'middle';
}

/** The design from above, north up. Each circle is a rod's radius at roof level. */
export function EsePlan({ layout }: { layout: EseLayout }): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const { colors } = useTheme();
  const { unitsPerMeter, projectOffset } = createPlanProjection(layout, FRAME);
  const rods = layout.masts.map(({ offset, result }) => ({
    ...projectOffset(offset),
    radiusM: result?.rpM ?? 0,
  }));
  const corners = layout.points
    .filter(({ isCorner }) => isCorner)
    .map(({ offset }) => projectOffset(offset));
  const markerOutline = { stroke: colors.surface, strokeWidth: 1.5 };

  function renderPoint({ offset, result }: LayoutPoint, index: number): ReactElement {
    const { x, y } = projectOffset(offset);
    return result?.isCovered === false ? (
      <Rect
        key={index}
        x={x - 6}
        y={y - 6}
        width={12}
        height={12}
        fill={colors.alert}
        {...markerOutline}
      />
    ) : (
      <Circle
        key={index}
        cx={x}
        cy={y}
        r={5.5}
        fill={result ? colors.ok : colors.textSecondary}
        {...markerOutline}
      />
    );
  }

  function renderPointName({ offset, name }: LayoutPoint, index: number): ReactElement {
    const { x, y } = projectOffset(offset);
    const labelY = y < FRAME.height / 2 ? y - 10 : y + 18;
    return (
      <DrawingLabel
        key={index}
        x={x}
        y={labelY}
        anchor={selectAnchor(x)}
        color="alert"
        text={name}
      />
    );
  }

  return (
    <Drawing
      width={FRAME.width}
      height={LEGEND_HEIGHT + FRAME.height}
      label={t('studies.ese.planLabel')}
    >
      <PlanLegend unitsPerMeter={unitsPerMeter} />
      <G transform={`translate(0 ${LEGEND_HEIGHT})`}>
        {corners.length > 2 && (
          <Polygon
            points={corners.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill={colors.surface}
            stroke={colors.inputBorder}
            strokeWidth={1.25}
          />
        )}
        {rods.map(({ x, y, radiusM }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={radiusM * unitsPerMeter}
            fill={applyOpacity(colors.primary, 0.1)}
            stroke={colors.primary}
            strokeWidth={1.5}
          />
        ))}
        {layout.points.map(renderPoint)}
        {rods.map(({ x, y, radiusM }, index) => (
          <G key={index}>
            {radiusM > 0 && index < MAX_LABEL_COUNT && (
              <>
                <Line
                  x1={x}
                  x2={x}
                  y1={y}
                  y2={y - radiusM * unitsPerMeter}
                  stroke={colors.primary}
                  strokeDasharray="3 3"
                />
                <DrawingLabel
                  x={x + 5}
                  y={y - radiusM * unitsPerMeter * 0.7}
                  color="primary"
                  text={formatQuantity(radiusM, 'm', 1)}
                />
              </>
            )}
            <Circle cx={x} cy={y} r={7.5} fill={colors.primary} {...markerOutline} />
            <Circle cx={x} cy={y} r={2.5} fill={colors.surface} />
          </G>
        ))}
        {listUncoveredPoints(layout).slice(0, MAX_LABEL_COUNT).map(renderPointName)}
      </G>
    </Drawing>
  );
}

function PlanLegend({ unitsPerMeter }: { unitsPerMeter: number }): ReactElement {
  const { formatQuantity } = useFormat();
  const { colors } = useTheme();
  const scaleLengthM = selectScaleLength(MAX_SCALE_WIDTH / unitsPerMeter);
  const labelProps = { color: 'textSecondary', hasOutline: false } as const;
  return (
    <G>
      <Path d="M18 12 l5 12 l-5 -3 l-5 3 Z" fill={colors.textSecondary} />
      <DrawingLabel x={18} y={37} anchor="middle" text="N" {...labelProps} />
      <Path
        d={`M40 19 v4 h${scaleLengthM * unitsPerMeter} v-4`}
        fill="none"
        stroke={colors.textSecondary}
      />
      <DrawingLabel x={40} y={37} text={formatQuantity(scaleLengthM, 'm')} {...labelProps} />
    </G>
  );
}
