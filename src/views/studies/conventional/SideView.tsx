import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Line, Path, Rect } from 'react-native-svg';

import { applyOpacity, useFormat, useTheme } from '../../../components';
import type { ConventionalCalculation } from '../../../utils/studies/types';
import { Drawing } from '../shared/Drawing';
import { DrawingLabel } from '../shared/DrawingLabel';

const WIDTH = 340;
const CENTER_X = WIDTH / 2;
const TIP_Y = 32;
const MAX_HALF_WIDTH = 146;
const MAX_ROD_HEIGHT = 100;
const MAX_WALL_HEIGHT = 90;
const GROUND_DEPTH = 38;

/** A section along the roof's diagonal, so that it shows whether the cone reaches the corners. */
export function SideView({ calculation }: { calculation: ConventionalCalculation }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity } = useFormat();
  const { colors } = useTheme();
  const { inputs, roofCornerDistanceM, protectionAngleDeg, protectionRadiusM } = calculation;

  const unitsPerMeter = Math.min(
    MAX_HALF_WIDTH / roofCornerDistanceM,
    MAX_ROD_HEIGHT / inputs.rodHeightM,
  );
  const halfWidth = roofCornerDistanceM * unitsPerMeter;
  const [left, right] = [CENTER_X - halfWidth, CENTER_X + halfWidth];
  const roofY = TIP_Y + inputs.rodHeightM * unitsPerMeter;
  const wallHeight = inputs.heightM * unitsPerMeter;
  const groundY = roofY + Math.min(wallHeight, MAX_WALL_HEIGHT);
  const caption = t('studies.conventional.sideView');

  function renderCone(angleDeg: number, radiusM: number): ReactElement {
    // The angle holds for the roof only, so the cone is cut at the roof's edge.
    const reach = Math.min(radiusM * unitsPerMeter, halfWidth);
    const edgeY = TIP_Y + (reach * inputs.rodHeightM) / radiusM;
    const slopes = `M${CENTER_X - reach} ${edgeY} L${CENTER_X} ${TIP_Y} L${CENTER_X + reach} ${edgeY}`;
    return (
      <>
        <Path
          d={`${slopes} V${roofY} H${CENTER_X - reach} Z`}
          fill={applyOpacity(colors.primary, 0.18)}
        />
        <Path d={slopes} fill="none" stroke={colors.primary} strokeWidth={1.5} />
        <DrawingLabel
          x={CENTER_X + 10}
          y={TIP_Y - 6}
          color="primary"
          text={`α = ${formatNumber(angleDeg, 1)}°`}
        />
        <Path
          d={`M${CENTER_X} ${roofY + 3} v4 h${reach} v-4`}
          fill="none"
          stroke={colors.primary}
        />
        <DrawingLabel
          x={CENTER_X + reach / 2}
          y={roofY + 20}
          anchor="middle"
          color="primary"
          text={formatQuantity(reach / unitsPerMeter, 'm', 1)}
        />
      </>
    );
  }

  return (
    <Drawing width={WIDTH} height={groundY + GROUND_DEPTH} label={caption}>
      <Rect y={groundY} width={WIDTH} height={GROUND_DEPTH} fill={colors.border} />
      <Rect
        x={left}
        y={roofY}
        width={2 * halfWidth}
        height={groundY - roofY}
        fill={colors.surface}
      />
      <Line x2={WIDTH} y1={groundY} y2={groundY} stroke={colors.inputBorder} />
      <Path
        d={`M${left} ${groundY} V${roofY} H${right} V${groundY}`}
        fill="none"
        stroke={colors.textSecondary}
        strokeWidth={1.5}
      />
      {[left, right].map((x) => (
        <Path
          key={x}
          d={`M${x} ${groundY} v8 m-8 0 h16 m-13 3.5 h10 m-7 3.5 h4`}
          fill="none"
          stroke={colors.textSecondary}
          strokeWidth={1.5}
        />
      ))}
      {wallHeight > MAX_WALL_HEIGHT && (
        // A gap marks walls that are not drawn at their full height.
        <Line
          x1={left - 4}
          x2={right + 4}
          y1={groundY - 22}
          y2={groundY - 30}
          stroke={colors.neutralContainer}
          strokeWidth={6}
        />
      )}
      {protectionAngleDeg !== undefined &&
        protectionRadiusM !== undefined &&
        renderCone(protectionAngleDeg, protectionRadiusM)}
      <Line
        x1={CENTER_X}
        x2={CENTER_X}
        y1={TIP_Y}
        y2={roofY}
        stroke={colors.text}
        strokeWidth={2}
      />
      <Circle cx={CENTER_X} cy={TIP_Y} r={2.5} fill={colors.text} />
      <DrawingLabel
        x={CENTER_X - 10}
        y={TIP_Y - 6}
        anchor="end"
        text={`h = ${formatQuantity(inputs.rodHeightM, 'm')}`}
      />
      <DrawingLabel
        x={CENTER_X}
        y={groundY + 30}
        anchor="middle"
        color="textSecondary"
        hasOutline={false}
        text={caption}
      />
    </Drawing>
  );
}
