import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import {
  Icon,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  Section,
  Text,
  ValueRow,
} from '../../components';
import { useServices } from '../../hooks/useServices';
import { joinDetails } from '../../utils/text';
import { Brand } from '../auth/Brand';
import { SourceCredits } from '../monitoring/SourceCredit';
import { useCommand } from '../shared/useCommand';

const CREDITS = [
  { name: 'GeoNames', use: 'places', license: 'CC BY 4.0', url: 'https://www.geonames.org' },
  { name: 'MET Norway', use: 'forecasts', license: 'CC BY 4.0', url: 'https://api.met.no' },
  { name: 'Open-Meteo', use: 'forecasts', license: 'CC BY 4.0', url: 'https://open-meteo.com' },
  {
    name: 'Vaisala Xweather',
    use: 'lightning',
    license: undefined,
    url: 'https://www.xweather.com',
  },
  {
    name: 'Inter',
    use: 'typeface',
    license: 'SIL Open Font License 1.1',
    url: 'https://rsms.me/inter',
  },
  { name: 'Lucide', use: 'icons', license: 'ISC', url: 'https://lucide.dev' },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const runCommand = useCommand();

  return (
    <Screen>
      <Brand />
      <ListGroup>
        <ValueRow label={t('settings.about.version')} value={device.getAppVersion()} />
      </ListGroup>
      <Notice tone="due" message={t('settings.about.safety')} />
      <Section title={t('settings.about.credits')}>
        <ListGroup>
          {CREDITS.map(({ name, use, license, url }) => (
            <ListRow
              key={name}
              title={name}
              subtitle={joinDetails([t(`settings.about.uses.${use}`), license])}
              trailing={<Icon icon={ExternalLink} color="textSecondary" />}
              onPress={() => runCommand({ execute: () => Linking.openURL(url) })}
            />
          ))}
        </ListGroup>
        <SourceCredits />
        <Text variant="caption" color="textSecondary">
          {t('settings.about.sourceNote')}
        </Text>
      </Section>
    </Screen>
  );
}
