import { useNavigation } from '@react-navigation/native';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Button,
  Card,
  ListGroup,
  ListRow,
  LoadingState,
  Notice,
  OfflineNotice,
  Row,
  Section,
  Text,
  useFormat,
} from '../../components';
import { useCachedRecord } from '../../hooks/records/useRecord';
import { useSiteStudies, useStudyActions } from '../../hooks/studies/useStudies';
import type { Study } from '../../utils/studies/types';
import { joinDetails } from '../../utils/text';
import { STUDY_ICONS } from './shared/studyIcons';
import { summarizeCalculation } from './shared/studyTexts';

/** Only a site's professionals see its studies; a customer reads them as reports. */
export function SiteStudiesSection({ siteId }: { siteId: string }): ReactElement | null {
  const { t } = useTranslation();
  const site = useCachedRecord('site', siteId);
  if (!site?.permissions.canWork) {
    return null;
  }
  return (
    <Section title={t('studies.list.title')}>
      <StudyList siteId={siteId} />
    </Section>
  );
}

function StudyList({ siteId }: { siteId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useSiteStudies(siteId);
  // The server does not know a site whose creation is still queued.
  const studies = query.isNotFound ? [] : query.data;

  if (!studies && query.isOffline) {
    return <OfflineNotice />;
  }
  if (!studies) {
    return query.errorMessage ? (
      <Notice
        tone="alert"
        message={query.errorMessage}
        action={{ label: t('common.actions.retry'), onPress: query.refresh }}
      />
    ) : (
      <LoadingState />
    );
  }
  if (studies.length === 0) {
    return (
      <Card>
        <Text variant="caption" color="textSecondary">
          {t('studies.list.empty')}
        </Text>
      </Card>
    );
  }
  return (
    <>
      <ListGroup>
        {studies.map((study) => (
          <StudyRow key={study.id} study={study} />
        ))}
      </ListGroup>
      {query.hasMore && (
        <Button variant="secondary" label={t('studies.list.older')} onPress={query.loadMore} />
      )}
    </>
  );
}

function StudyRow({ study }: { study: Study }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { cacheStudy } = useStudyActions();
  const kindLabel = t(`studies.kinds.${study.kind}`);

  function openStudy(): void {
    cacheStudy(study);
    navigation.navigate('StudyDetail', { studyId: study.id });
  }

  return (
    <ListRow
      icon={STUDY_ICONS[study.kind]}
      title={study.name ?? kindLabel}
      subtitle={joinDetails([study.name && kindLabel, format.formatDate(study.createdAt)])}
      detail={summarizeCalculation(study, format, t)}
      onPress={openStudy}
    >
      {study.hasSiteChanged && (
        <Row>
          <Badge tone="due" icon={Ruler} label={t('studies.siteChanged.badge')} />
        </Row>
      )}
    </ListRow>
  );
}
