import Languages from 'lucide-react-native/icons/languages';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, SelectSheet } from '../../components';
import { useAccountActions } from '../../hooks/settings/useAccountActions';
import { useUser } from '../../hooks/useSession';
import { LANGUAGE_NAMES, LANGUAGE_OPTIONS } from '../../utils/language';
import { useCommand } from '../shared/useCommand';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const runCommand = useCommand();
  const { updateProfile } = useAccountActions();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={Languages}
        title={t('auth.language')}
        subtitle={LANGUAGE_NAMES[user.language]}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        label={t('auth.language')}
        options={LANGUAGE_OPTIONS}
        value={user.language}
        onChange={(language) => runCommand({ execute: () => updateProfile({ language }) })}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
