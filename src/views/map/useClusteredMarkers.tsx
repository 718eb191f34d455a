import type { LucideIcon } from 'lucide-react-native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import Supercluster from 'supercluster';

import { MapPin, type Tone, useFormat, useTheme } from '../../components';
import type { Coordinate, MapMarker, MapRegion } from '../../services/mapView';
import { computeFittingRegion } from '../../utils/mapRegion';
import { computeGridBounds, computeZoom, TILE_SIZE } from '../../utils/mapViewport';

export interface MapPoint {
  id: string;
  coordinate: Coordinate;
  /** The accessible name. */
  label: string;
  /** A word under the pin. */
  caption?: string;
  icon: LucideIcon;
  tone: Tone;
}

interface ClusteredMarkersOptions {
  /** Memoized, and ordered by priority: a cluster looks like its first point. */
  points: readonly MapPoint[];
  region: MapRegion;
  /** Receives the region that separates a tapped cluster. */
  onRegionChange: (region: MapRegion) => void;
  /** Receives a tapped point's id, or the ids of a cluster that no zoom level separates. */
  onPress?: (pointIds: string[]) => void;
}

type PointProperties = { firstIndex: number };
type ClusterIndex = Supercluster<PointProperties, PointProperties>;

const MAX_ZOOM = 18;
const CLUSTER_RADIUS = 52;
const CLUSTER_MARGIN_M = 20;

function createClusterIndex(points: readonly MapPoint[]): ClusterIndex {
  const clusterIndex: ClusterIndex = new Supercluster({
    maxZoom: MAX_ZOOM,
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
    reduce(cluster, { firstIndex }) {
      cluster.firstIndex = Math.min(cluster.firstIndex, firstIndex);
    },
  });
  return clusterIndex.load(
    points.map(({ coordinate }, index) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [coordinate.lng, coordinate.lat] },
      properties: { firstIndex: index },
    })),
  );
}

/** Returns the markers of the points in `region`, with overlapping ones merged into clusters. */
export function useClusteredMarkers({
  points,
  region,
  onRegionChange,
  onPress,
}: ClusteredMarkersOptions): MapMarker[] {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { tones } = useTheme();
  const { width } = useWindowDimensions();
  const clusterIndex = useMemo(() => createClusterIndex(points), [points]);

  function openCluster(clusterId: number): void {
    const members = clusterIndex
      .getLeaves(clusterId, Infinity)
      .map(({ properties }) => points[properties.firstIndex]);
    if (clusterIndex.getClusterExpansionZoom(clusterId) > MAX_ZOOM) {
      onPress?.(members.map(({ id }) => id));
    } else {
      const coordinates = members.map(({ coordinate }) => coordinate);
      onRegionChange(computeFittingRegion(coordinates, CLUSTER_MARGIN_M));
    }
  }

  const { west, south, east, north } = computeGridBounds(region);
  const zoom = Math.min(Math.round(computeZoom(region, width)), MAX_ZOOM);

  return clusterIndex
    .getClusters([west, south, east, north], zoom)
    .map(({ geometry, properties }) => {
      const { id, coordinate, label, caption, icon, tone } = points[properties.firstIndex];
      const zIndex = points.length - properties.firstIndex;
      if (!('cluster' in properties)) {
        return {
          id,
          coordinate,
          zIndex,
          content: <MapPin icon={icon} tone={tone} caption={caption} />,
          appearanceKey: `${tones[tone].color}:${caption}`,
          accessibilityLabel: label,
          onPress: () => onPress?.([id]),
        };
      }
      const { cluster_id: clusterId, point_count: count } = properties;
      const [lng, lat] = geometry.coordinates;
      return {
        id: `cluster:${id}`,
        coordinate: { lat, lng },
        zIndex,
        content: <MapPin icon={icon} tone={tone} label={formatNumber(count)} />,
        appearanceKey: `${tones[tone].color}:${count}`,
        accessibilityLabel: t('map.cluster', { count }),
        onPress: () => openCluster(clusterId),
      };
    });
}
