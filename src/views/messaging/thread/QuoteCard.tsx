import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../api/types';
import {
  Card,
  createStyles,
  IconTile,
  radius,
  Row,
  spacing,
  Text,
  useFormat,
} from '../../../components';
import { joinDetails } from '../../../utils/text';
import { MenuTarget } from './MessageLayout';

function SiteSummary({ site }: { site: Schemas['QuoteSiteSummary'] }): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  return (
    <View style={useStyles().site}>
      <Text variant="captionStrong">{site.name}</Text>
      <Text variant="caption" color="textSecondary">
        {site.address}
      </Text>
      <Text variant="caption">
        {joinDetails([
          site.heightM !== undefined &&
            t('messaging.quote.height', { height: formatQuantity(site.heightM, 'm', 1) }),
          site.installationCount > 0 &&
            t('messaging.quote.installationCount', { count: site.installationCount }),
          site.openDefectCount > 0 &&
            t('messaging.quote.defectCount', { count: site.openDefectCount }),
        ])}
      </Text>
    </View>
  );
}

interface QuoteCardProps {
  request: Schemas['QuoteRequest'];
  description: string;
  action?: ReactNode;
  onShowMenu?: () => void;
}

export function QuoteCard({
  request,
  description,
  action,
  onShowMenu,
}: QuoteCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <MenuTarget onShowMenu={onShowMenu} style={styles.content}>
        <Row gap="md">
          <IconTile icon={ClipboardList} />
          <View style={styles.heading}>
            <Text variant="caption" color="textSecondary">
              {t('messaging.quote.title')}
            </Text>
            <Text variant="bodyStrong">{t(`directory.skills.${request.skill}`)}</Text>
          </View>
        </Row>
        <Text>{description}</Text>
        {request.site && <SiteSummary site={request.site} />}
      </MenuTarget>
      {action}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { alignSelf: 'stretch', padding: spacing.md },
  content: { gap: spacing.md },
  heading: { flex: 1 },
  site: { padding: spacing.md, borderRadius: radius.control, backgroundColor: colors.background },
}));
