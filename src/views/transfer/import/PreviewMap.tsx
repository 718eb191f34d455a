import Maximize from 'lucide-react-native/icons/maximize';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, PagedList, Sheet, spacing } from '../../../components';
import { useServices } from '../../../hooks/useServices';
import { computeFittingRegion } from '../../../utils/mapRegion';
import { getCoordinate, type ImportRow, listSiteRows } from '../../../utils/transfer/rows';
import { type MapPoint, useClusteredMarkers } from '../../map/useClusteredMarkers';
import { PreviewRow } from './PreviewRow';
import { ROW_APPEARANCES } from './rowAppearances';

const SITE_MARGIN_M = 5000;

function getRowId(row: ImportRow): string {
  return String(row.rowNumber);
}

function listPoints(rows: readonly ImportRow[]): MapPoint[] {
  return listSiteRows(rows).flatMap((row) => {
    const coordinate = getCoordinate(row);
    return coordinate
      ? { id: getRowId(row), coordinate, label: row.site.name, ...ROW_APPEARANCES[row.action] }
      : [];
  });
}

interface PointsMapProps {
  points: readonly MapPoint[];
  /** Makes the map interactive. */
  onPress?: (pointIds: string[]) => void;
}

function PointsMap({ points, onPress }: PointsMapProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const [region, setRegion] = useState(() =>
    computeFittingRegion(
      points.map((point) => point.coordinate),
      SITE_MARGIN_M,
    ),
  );
  const markers = useClusteredMarkers({ points, region, onRegionChange: setRegion, onPress });
  return (
    <MapView
      region={region}
      accessibilityLabel={t('transfer.preview.map')}
      isInteractive={onPress !== undefined}
      markers={markers}
      onRegionChange={setRegion}
      style={styles.fill}
    />
  );
}

/** A thumbnail of the rows' positions, which opens a map whose pins show their rows. */
export function PreviewMap({ rows }: { rows: readonly ImportRow[] }): ReactNode {
  const { t } = useTranslation();
  const points = useMemo(() => listPoints(rows), [rows]);
  const [isExpanded, setIsExpanded] = useState(false);
  const [selectedRows, setSelectedRows] = useState<ImportRow[]>([]);

  function selectRows(pointIds: string[]): void {
    const selectedIds = new Set(pointIds);
    setSelectedRows(rows.filter((row) => selectedIds.has(getRowId(row))));
  }

  if (points.length === 0) {
    return null;
  }
  return (
    <View style={styles.thumbnail}>
      <PointsMap points={points} />
      <View style={styles.button}>
        <IconButton
          variant="raised"
          icon={Maximize}
          label={t('transfer.preview.openMap')}
          onPress={() => setIsExpanded(true)}
        />
      </View>
      <Sheet
        title={t('transfer.preview.map')}
        isVisible={isExpanded}
        isScrollable={false}
        onClose={() => setIsExpanded(false)}
      >
        <PointsMap points={points} onPress={selectRows} />
        {selectedRows.length > 0 && (
          <View style={styles.selection}>
            <PagedList
              items={selectedRows}
              getKey={getRowId}
              renderItem={(row) => <PreviewRow row={row} />}
            />
          </View>
        )}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  thumbnail: { height: 184 },
  button: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  selection: { height: 192 },
});
