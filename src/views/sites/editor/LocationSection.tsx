import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Columns,
  NumberField,
  Section,
  Sheet,
  Stack,
  useFormat,
  useOverlays,
} from '../../../components';
import { useTownSearch } from '../../../hooks/sites/useTownSearch';
import type { Coordinate } from '../../../services/mapView';
import { roundCoordinate } from '../../../utils/geo';
import { getTownCoordinate, parseCoordinateFields } from '../../../utils/sites/siteForm';
import { useLocationRequest } from '../../map/useLocationRequest';
import { LocationStatus } from './LocationStatus';
import { PinPicker } from './PinPicker';
import type { SiteSectionProps } from './SiteFormSections';
import { TownChoice } from './TownChoice';

export function LocationSection({ form }: SiteSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatInput, formatDistance } = useFormat();
  const { showToast } = useOverlays();
  const requestLocation = useLocationRequest();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [addressText, lat, lng, townCenter] = useWatch({
    control: form.control,
    name: ['address', 'lat', 'lng', 'townCenter'],
  });

  const address = addressText.trim();
  const exactCoordinate = parseCoordinateFields(lat, lng);
  const search = useTownSearch(exactCoordinate ? '' : address);
  const onlyTown = search.towns.length === 1 ? search.towns[0] : undefined;
  const townCoordinate = getTownCoordinate(townCenter, address) ?? onlyTown;

  function setExactCoordinate(coordinate: Coordinate): void {
    const rounded = roundCoordinate(coordinate);
    form.setValue('lat', formatInput(rounded.lat), { shouldDirty: true });
    form.setValue('lng', formatInput(rounded.lng), { shouldDirty: true });
    form.clearErrors(['lat', 'lng', 'townCenter']);
    setIsPickerVisible(false);
  }

  async function applyDeviceLocation(): Promise<void> {
    const result = await requestLocation();
    if (result.status === 'located') {
      setExactCoordinate(result.coordinate);
      showToast(
        t('sites.location.accuracy', { distance: formatDistance(result.accuracyM) }),
        'neutral',
      );
    }
  }

  return (
    <Section title={t('sites.location.title')}>
      <Card>
        {search.towns.length > 1 ? (
          <TownChoice form={form} address={address} towns={search.towns} />
        ) : (
          <LocationStatus
            search={search}
            isExact={exactCoordinate !== undefined}
            hasTown={townCoordinate !== undefined}
          />
        )}
        <Stack gap="sm">
          <Button
            variant="secondary"
            icon={MapPin}
            label={t('sites.location.dropPin')}
            onPress={() => setIsPickerVisible(true)}
          />
          <Button
            variant="secondary"
            icon={LocateFixed}
            label={t('sites.location.usePosition')}
            onPress={applyDeviceLocation}
          />
        </Stack>
        <Columns minColumnWidth={120}>
          <NumberField
            form={form}
            name="lat"
            label={t('sites.fields.lat')}
            unit="°"
            nextName="lng"
            isSigned
          />
          <NumberField
            form={form}
            name="lng"
            label={t('sites.fields.lng')}
            unit="°"
            nextName="alertRadiusKm"
            isSigned
          />
        </Columns>
      </Card>
      <Sheet
        title={t('sites.location.dropPin')}
        isVisible={isPickerVisible}
        isScrollable={false}
        onClose={() => setIsPickerVisible(false)}
      >
        <PinPicker
          initialPin={exactCoordinate}
          townCoordinate={townCoordinate}
          onConfirm={setExactCoordinate}
        />
      </Sheet>
    </Section>
  );
}
