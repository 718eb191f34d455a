import { useNavigation } from '@react-navigation/native';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AsyncContent,
  Button,
  Notice,
  OfflineNotice,
  Screen,
  Stack,
  Text,
  useFormat,
} from '../../components';
import { useCachedRecord } from '../../hooks/records/useRecord';
import { useStudy, useStudyActions } from '../../hooks/studies/useStudies';
import type { Study } from '../../utils/studies/types';
import { joinDetails } from '../../utils/text';
import type { ScreenProps } from '../navigation/types';
import { DeleteRecordButton } from '../shared/DeleteRecordButton';
import { ConventionalDetail } from './conventional/ConventionalDetail';
import { DesignInstallationsCard } from './DesignInstallationsCard';
import { EseDetail } from './ese/EseDetail';
import { LevelDetail } from './level/LevelDetail';
import { RiskDetail } from './risk/RiskDetail';
import { MethodSection } from './shared/MethodSection';
import { useStudyPlanGate } from './shared/useStudyPlanGate';

export function StudyDetailScreen({ route, navigation }: ScreenProps<'StudyDetail'>): ReactElement {
  const { t } = useTranslation();
  const { hasStudies, openSubscription } = useStudyPlanGate();
  const {
    data: study,
    errorMessage,
    isOffline,
    updatedAt,
    refresh,
  } = useStudy(route.params.studyId);

  function renderActions({ id, siteId, kind }: Study): ReactElement {
    const openCopy = (): void =>
      navigation.navigate('StudyEditor', { siteId, kind, sourceStudyId: id });
    return (
      <>
        <Button
          variant="secondary"
          label={t('studies.detail.duplicate')}
          onPress={hasStudies ? openCopy : openSubscription}
        />
        <Button
          label={t('studies.detail.createReport')}
          onPress={() => navigation.navigate('ReportBuilder', { siteId, sourceId: id })}
        />
      </>
    );
  }

  return (
    <Screen onRefresh={refresh} actions={study && renderActions(study)}>
      {isOffline && <OfflineNotice lastUpdatedAt={updatedAt} />}
      <AsyncContent data={study} errorMessage={errorMessage} onRetry={refresh}>
        {(loadedStudy) => <StudyContent study={loadedStudy} />}
      </AsyncContent>
    </Screen>
  );
}

function StudyContent({ study }: { study: Study }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const site = useCachedRecord('site', study.siteId);
  const kindLabel = t(`studies.kinds.${study.kind}`);
  return (
    <>
      <Stack gap="xs">
        <Text variant="heading" role="heading">
          {study.name ?? kindLabel}
        </Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails([study.name && kindLabel, site?.name])}
        </Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails([study.authorName, formatDate(study.createdAt)])}
        </Text>
      </Stack>
      {study.hasSiteChanged && (
        <Notice
          tone="due"
          icon={Ruler}
          title={t('studies.siteChanged.title')}
          message={t('studies.siteChanged.message')}
        />
      )}
      {study.kind === 'level' && <LevelDetail calculation={study} />}
      {study.kind === 'ese' && <EseDetail calculation={study} />}
      {study.kind === 'conventional' && <ConventionalDetail calculation={study} />}
      {study.kind === 'risk' && <RiskDetail calculation={study} />}
      {(study.kind === 'ese' || study.kind === 'conventional') && (
        <DesignInstallationsCard study={study} />
      )}
      <MethodSection method={study.method} />
      {study.canDelete && <DeleteStudyButton study={study} name={study.name ?? kindLabel} />}
    </>
  );
}

function DeleteStudyButton({ study, name }: { study: Study; name: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deleteStudy } = useStudyActions();

  return (
    <DeleteRecordButton
      label={t('studies.detail.delete')}
      confirmationTitle={t('studies.detail.deleteTitle', { name })}
      confirmationMessage={t('studies.detail.deleteMessage')}
      onDelete={() => deleteStudy(study).then(navigation.goBack)}
    />
  );
}
