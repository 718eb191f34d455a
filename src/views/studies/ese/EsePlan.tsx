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

const FRAME = { width: 340, height: 230, padding: 20 };
const MAX_SCALE_WIDTH = 56;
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
  const scaleLengthM = selectScaleLength(MAX_SCALE_WIDTH / unitsPerMeter);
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
    <Drawing {...FRAME} label={t('studies.ese.planLabel')}>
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
      <Path
        d={`M10 ${FRAME.height - 14} v4 h${scaleLengthM * unitsPerMeter} v-4`}
        fill="none"
        stroke={colors.textSecondary}
      />
      <DrawingLabel
        x={10}
        y={FRAME.height - 19}
        color="textSecondary"
        hasOutline={false}
        text={formatQuantity(scaleLengthM, 'm')}
      />
      <Path d="M16 10 l5 12 l-5 -3 l-5 3 Z" fill={colors.textSecondary} />
      <DrawingLabel
        x={16}
        y={35}
        anchor="middle"
        color="textSecondary"
        hasOutline={false}
        text="N"
      />
    </Drawing>
  );
}
