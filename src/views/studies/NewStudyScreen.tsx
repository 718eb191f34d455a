import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListGroup, ListRow, Notice, Screen, Section } from '../../components';
import { useStudyDraft } from '../../hooks/studies/useStudyDraft';
import type { StudyKind, StudyTarget } from '../../utils/studies/types';
import type { ScreenProps } from '../navigation/types';
import { STUDY_ICONS } from './shared/studyIcons';
import { useStudyPlanGate } from './shared/useStudyPlanGate';

export function NewStudyScreen({ route, navigation }: ScreenProps<'NewStudy'>): ReactElement {
  const { t } = useTranslation();
  const { hasStudies, openSubscription } = useStudyPlanGate();

  function renderKind(kind: StudyKind): ReactElement {
    const target = { siteId: route.params.siteId, kind };
    const openEditor = (): void => navigation.replace('StudyEditor', target);
    return <KindRow target={target} onPress={hasStudies ? openEditor : openSubscription} />;
  }

  return (
    <Screen>
      {!hasStudies && (
        <Notice
          icon={Lock}
          message={t('studies.new.planRequired')}
          action={{ label: t('studies.new.seePlans'), onPress: openSubscription }}
        />
      )}
      <Section title={t('studies.new.assess')}>
        <ListGroup>
          {renderKind('level')}
          {renderKind('risk')}
        </ListGroup>
      </Section>
      <Section title={t('studies.new.design')}>
        <ListGroup>
          {renderKind('ese')}
          {renderKind('conventional')}
        </ListGroup>
      </Section>
    </Screen>
  );
}

function KindRow({ target, onPress }: { target: StudyTarget; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const hasDraft = useStudyDraft(target).read() !== undefined;
  return (
    <ListRow
      icon={STUDY_ICONS[target.kind]}
      title={t(`studies.kinds.${target.kind}`)}
      subtitle={t(`studies.new.descriptions.${target.kind}`)}
      trailing={hasDraft && <Badge label={t('studies.draft.badge')} tone="primary" />}
      onPress={onPress}
    />
  );
}
