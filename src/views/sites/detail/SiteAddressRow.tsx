import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Site } from '../../../api/types';
import { Button, Row, spacing, Text } from '../../../components';

export function SiteAddressRow({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="md" style={styles.row}>
      <Text variant="caption" color="textSecondary" selectable style={styles.address}>
        {site.address}
      </Text>
      {site.permissions.canEdit && !site.isReadOnly && (
        <View>
          <Button
            variant="text"
            icon={Pencil}
            label={t('common.actions.edit')}
            accessibilityLabel={t('sites.editor.editTitle')}
            onPress={() => navigation.navigate('SiteEditor', { siteId: site.id })}
          />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
  address: { flex: 1, paddingVertical: spacing.md },
});
