import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { applyOpacity, MapPin, useTheme } from '../../../components';
import { useServices } from '../../../hooks/useServices';
import type { MapMarker } from '../../../services/mapView';
import { applyOffset, computeOffset, type Offset } from '../../../utils/geo';
import { computeFittingRegion } from '../../../utils/mapRegion';
import type { EseLayout, LayoutListName } from '../../../utils/studies/eseLayout';
import { PINS, selectPin } from './pins';

export interface MapEditing {
  onAdd: (offset: Offset) => void;
  onMove: (listName: LayoutListName, index: number, offset: Offset) => void;
  onSelect: (listName: LayoutListName, index: number) => void;
}

const MARGIN_M = 10;

/** Returns the points, and two opposite corners of the square around each rod's circle. */
function listExtremes({ masts, points }: EseLayout): Offset[] {
  const circleCorners = masts.flatMap(({ offset, result }) =>
    [-(result?.rpM ?? 0), result?.rpM ?? 0].map((shiftM) => ({
      eastM: offset.eastM + shiftM,
      northM: offset.northM + shiftM,
    })),
  );
  return [...circleCorners, ...points.map(({ offset }) => offset)];
}

export function EseMap({
  layout,
  editing,
}: {
  layout: EseLayout;
  editing?: MapEditing;
}): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { MapView } = useServices();
  const { origin, masts, points } = layout;
  // Fitted once: the map must not move under a finger after each edit.
  const [region] = useState(() =>
    computeFittingRegion(
      listExtremes(layout).map((offset) => applyOffset(origin, offset)),
      MARGIN_M,
    ),
  );
  const corners = points
    .filter(({ isCorner }) => isCorner)
    .map(({ offset }) => applyOffset(origin, offset));

  function createMarker(
    listName: LayoutListName,
    index: number,
    pinName: keyof typeof PINS,
  ): MapMarker {
    const { name, offset } = layout[listName][index];
    return {
      id: `${listName}-${index}`,
      coordinate: applyOffset(origin, offset),
      content: <MapPin {...PINS[pinName]} />,
      appearanceKey: `${pinName}-${isDark}`,
      accessibilityLabel: name,
      zIndex: listName === 'masts' ? 1 : 0,
      onPress: editing && (() => editing.onSelect(listName, index)),
      onDragEnd:
        editing &&
        ((coordinate) => editing.onMove(listName, index, computeOffset(origin, coordinate))),
    };
  }

  return (
    <MapView
      region={region}
      mapType="satellite"
      accessibilityLabel={t('studies.ese.mapLabel')}
      style={styles.map}
      markers={[
        ...points.map((point, index) => createMarker('points', index, selectPin(point))),
        ...masts.map((_mast, index) => createMarker('masts', index, 'rod')),
      ]}
      circles={masts.flatMap(({ offset, result }, index) =>
        result
          ? {
              id: `radius-${index}`,
              center: applyOffset(origin, offset),
              radiusM: result.rpM,
              strokeColor: colors.primary,
              strokeWidth: 2,
              fillColor: applyOpacity(colors.primary, 0.25),
            }
          : [],
      )}
      polygons={
        corners.length > 2
          ? [
              {
                id: 'outline',
                coordinates: corners,
                strokeColor: colors.accent,
                strokeWidth: 2,
                fillColor: applyOpacity(colors.accent, 0.1),
              },
            ]
          : []
      }
      onPress={editing && ((coordinate) => editing.onAdd(computeOffset(origin, coordinate)))}
    />
  );
}

const styles = StyleSheet.create({ map: { height: 340 } });
