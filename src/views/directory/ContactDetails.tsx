import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { Schemas } from '../../api/types';
import { ListGroup, ListRow, Section, useOverlays } from '../../components';
import { toEmailLink, toPhoneLink, toWebsiteLink } from '../../utils/directory/contactLinks';

const CONTACT_ROWS = [
  { field: 'phone', icon: Phone, toLink: toPhoneLink },
  { field: 'email', icon: Mail, toLink: toEmailLink },
  { field: 'website', icon: Globe, toLink: toWebsiteLink },
  { field: 'address', icon: MapPin, toLink: undefined },
] as const;

export function ContactDetails({
  entry,
}: {
  entry: Schemas['DirectoryEntry'];
}): ReactElement | null {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const rows = CONTACT_ROWS.filter(({ field }) => entry[field]);
  if (rows.length === 0) {
    return null;
  }

  function openLink(url: string): void {
    Linking.openURL(url).catch(() => showToast(t('directory.profile.cannotOpen'), 'alert'));
  }

  return (
    <Section title={t('directory.profile.contact')}>
      <ListGroup>
        {rows.map(({ field, icon, toLink }) => (
          <ListRow
            key={field}
            icon={icon}
            title={t(`directory.profile.${field}`)}
            subtitle={entry[field]}
            onPress={toLink && (() => openLink(toLink(entry[field])))}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
