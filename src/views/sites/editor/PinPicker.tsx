import Crosshair from 'lucide-react-native/icons/crosshair';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, MapPin, spacing, Stack, Text } from '../../../components';
import { useInitialLocation } from '../../../hooks/map/useInitialLocation';
import { useServices } from '../../../hooks/useServices';
import type { Coordinate, MapRegion } from '../../../services/mapView';
import { computeFittingRegion } from '../../../utils/mapRegion';
import { DEFAULT_REGION } from '../../../utils/mapViewport';

interface PinPickerProps {
  initialPin?: Coordinate;
  townCoordinate?: Coordinate;
  onConfirm: (coordinate: Coordinate) => void;
}

const BUILDING_RADIUS_M = 120;
const TOWN_RADIUS_M = 2000;

function computeInitialRegion(pin?: Coordinate, townCoordinate?: Coordinate): MapRegion {
  if (pin) {
    return computeFittingRegion([pin], BUILDING_RADIUS_M);
  }
  return townCoordinate ? computeFittingRegion([townCoordinate], TOWN_RADIUS_M) : DEFAULT_REGION;
}

export function PinPicker({ initialPin, townCoordinate, onConfirm }: PinPickerProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const [pin, setPin] = useState(initialPin);
  const [region, setRegion] = useState(computeInitialRegion(initialPin, townCoordinate));

  useInitialLocation((coordinate) => {
    if (!pin && !townCoordinate) {
      setRegion(computeFittingRegion([coordinate], BUILDING_RADIUS_M));
    }
  });

  const marker = pin && {
    id: 'pin',
    coordinate: pin,
    content: <MapPin icon={Crosshair} tone="primary" />,
    accessibilityLabel: t('sites.location.pinLabel'),
    onDragEnd: setPin,
  };

  return (
    <>
      <MapView
        region={region}
        mapType="satellite"
        accessibilityLabel={t('sites.location.mapLabel')}
        markers={marker ? [marker] : []}
        onPress={setPin}
        style={styles.map}
      />
      <Stack style={styles.footer}>
        <Text variant="caption" color="textSecondary" isCentered>
          {t('sites.location.pinInstructions')}
        </Text>
        <Button
          label={t('sites.location.confirmPin')}
          isDisabled={!pin}
          onPress={() => pin && onConfirm(pin)}
        />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
