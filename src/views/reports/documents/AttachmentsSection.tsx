import { useNavigation } from '@react-navigation/native';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  IconButton,
  ListRow,
  Notice,
  ProgressBar,
  Section,
  useFormat,
  useOverlays,
} from '../../../components';
import {
  MAX_DOCUMENT_BYTES,
  type SiteDocument,
  type SiteDocuments,
} from '../../../hooks/reports/useDocuments';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import { joinDetails } from '../../../utils/text';
import { useCommand } from '../../shared/useCommand';
import { PagedRows } from '../PagedRows';

interface AttachmentsSectionProps {
  documents: SiteDocuments;
  canAttach: boolean;
}

export function AttachmentsSection({
  documents,
  canAttach,
}: AttachmentsSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatFileSize } = useFormat();
  const { documentPicker, files } = useServices();
  const { showToast } = useOverlays();

  const attachment = useAction(async () => {
    const result = await documentPicker.pickDocument(['pdf']);
    if (result.status !== 'picked') {
      return;
    }
    try {
      // The server cuts an oversized upload short, which a phone reports as a network failure.
      if (result.sizeBytes > MAX_DOCUMENT_BYTES) {
        showToast(
          t('reports.documents.tooLarge', { limit: formatFileSize(MAX_DOCUMENT_BYTES) }),
          'alert',
        );
      } else {
        await documents.uploadDocument(result.file, result.name);
      }
    } finally {
      await files.deleteFile(result.file);
    }
  });

  return (
    <Section
      title={t('reports.documents.title')}
      action={
        canAttach ? { label: t('reports.documents.attach'), onPress: attachment.run } : undefined
      }
    >
      {attachment.errorMessage ? <Notice tone="alert" message={attachment.errorMessage} /> : null}
      {documents.uploadProgress !== undefined && (
        <ProgressBar label={t('photos.uploading')} ratio={documents.uploadProgress} />
      )}
      <PagedRows
        query={documents}
        emptyText={t(canAttach ? 'reports.documents.hint' : 'reports.documents.empty')}
        renderRow={(document) => (
          <AttachmentRow
            key={document.id}
            document={document}
            onDelete={documents.deleteDocument}
          />
        )}
      />
    </Section>
  );
}

interface AttachmentRowProps {
  document: SiteDocument;
  onDelete: (id: string) => Promise<void>;
}

function AttachmentRow({ document, onDelete }: AttachmentRowProps): ReactElement {
  const { id, name, fileName } = document;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatFileSize } = useFormat();
  const runCommand = useCommand();
  const request = {
    path: `/documents/${id}/pdf`,
    downloadName: `documents/${id}/${fileName}`,
    isImmutable: true,
  };

  function confirmDeletion(): Promise<boolean> {
    return runCommand({
      confirmation: {
        title: t('reports.documents.deleteTitle', { name }),
        message: t('reports.documents.deleteMessage'),
        confirmLabel: t('common.actions.delete'),
        isDestructive: true,
      },
      execute: () => onDelete(id),
    });
  }

  return (
    <View style={styles.row}>
      <View style={styles.content}>
        <ListRow
          icon={Paperclip}
          iconTone="neutral"
          title={name}
          subtitle={joinDetails([
            document.uploaderName,
            formatDate(document.createdAt),
            formatFileSize(document.sizeBytes),
          ])}
          hasChevron={!document.canDelete}
          onPress={() => navigation.navigate('DocumentViewer', { title: name, request })}
        />
      </View>
      {document.canDelete && (
        <IconButton
          icon={Trash}
          color="textSecondary"
          label={joinDetails([t('common.actions.delete'), name])}
          onPress={confirmDeletion}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1 },
});
