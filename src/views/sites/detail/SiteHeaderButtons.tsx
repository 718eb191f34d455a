import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Site } from '../../../api/types';
import { IconButton } from '../../../components';

export function SiteHeaderButtons({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: siteId, permissions, isReadOnly } = site;
  return (
    <View style={styles.buttons}>
      {permissions.canEdit && !isReadOnly && (
        <IconButton
          icon={Pencil}
          label={t('sites.editor.editTitle')}
          onPress={() => navigation.navigate('SiteEditor', { siteId })}
        />
      )}
      {permissions.canManage && (
        <IconButton
          icon={Share2}
          label={t('sites.detail.share')}
          onPress={() => navigation.navigate('ShareSite', { siteId })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } });
