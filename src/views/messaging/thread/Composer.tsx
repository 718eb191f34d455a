import ArrowUp from 'lucide-react-native/icons/arrow-up';
import FileText from 'lucide-react-native/icons/file-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import type { Schemas } from '../../../api/types';
import {
  createStyles,
  IconButton,
  Notice,
  Row,
  spacing,
  TOUCH_TARGET,
  useInputStyles,
  useTheme,
} from '../../../components';
import { useDraft } from '../../../hooks/messaging/useDraft';
import { useUser } from '../../../hooks/useSession';
import {
  countExcessCharacters,
  hasContent,
  MAX_MESSAGE_PHOTO_COUNT,
} from '../../../utils/messaging/messageContent';
import { usePhotoPicker } from '../../photos/usePhotoPicker';
import { PhotoAttachments } from '../PhotoAttachments';
import { ReportPicker } from './ReportPicker';

const MAX_INPUT_HEIGHT = 140;

interface ComposerProps {
  conversation: Schemas['Conversation'];
  onSent: () => void;
}

export function Composer({ conversation, onSent }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const { colors } = useTheme();
  const isProfessional = useUser().companyId !== undefined;
  const { draft, updateDraft, sendDraft } = useDraft(conversation);
  const [isPickingReport, setIsPickingReport] = useState(false);
  const pickPhotos = usePhotoPicker((files) =>
    updateDraft({ photos: [...draft.photos, ...files] }),
  );
  const remainingPhotoCount = MAX_MESSAGE_PHOTO_COUNT - draft.photos.length;
  const excessCharacterCount = countExcessCharacters(draft.body);

  function showAttachmentMenu(): void {
    const reportAction = {
      label: t('messaging.composer.attachReport'),
      icon: FileText,
      onPress: () => setIsPickingReport(true),
    };
    pickPhotos(remainingPhotoCount, isProfessional ? [reportAction] : []);
  }

  function sendMessage(): void {
    sendDraft();
    onSent();
  }

  return (
    <>
      <PhotoAttachments photos={draft.photos} onChange={(photos) => updateDraft({ photos })} />
      {draft.report && (
        <Notice
          icon={FileText}
          title={draft.report.title}
          message={t('messaging.composer.reportHint')}
          action={{
            label: t('common.actions.remove'),
            onPress: () => updateDraft({ report: undefined }),
          }}
        />
      )}
      {excessCharacterCount > 0 && (
        <Notice
          tone="alert"
          message={t('messaging.composer.tooLong', { count: excessCharacterCount })}
        />
      )}
      <Row gap="xs" style={styles.row}>
        <IconButton
          icon={Paperclip}
          color="primary"
          label={t('messaging.composer.attach')}
          isDisabled={remainingPhotoCount === 0}
          onPress={showAttachmentMenu}
        />
        <TextInput
          multiline
          // The placeholder must not wrap, even with a large font.
          numberOfLines={draft.body === '' ? 1 : undefined}
          aria-label={t('messaging.composer.label')}
          placeholder={t('messaging.composer.label')}
          placeholderTextColor={colors.textSecondary}
          value={draft.body}
          onChangeText={(body) => updateDraft({ body })}
          style={[inputStyles.input, styles.input]}
        />
        <IconButton
          variant="primary"
          icon={ArrowUp}
          label={t('common.actions.send')}
          isDisabled={!hasContent(draft) || excessCharacterCount > 0}
          onPress={sendMessage}
        />
      </Row>
      <ReportPicker
        isVisible={isPickingReport}
        onPick={(report) => updateDraft({ report })}
        onClose={() => setIsPickingReport(false)}
      />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { alignItems: 'flex-end', marginLeft: -spacing.md },
  input: {
    maxHeight: MAX_INPUT_HEIGHT,
    marginRight: spacing.xs,
    paddingHorizontal: spacing.lg,
    // iOS ignores `paddingVertical` at the top of a multiline input.
    paddingTop: 13,
    paddingBottom: 13,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: TOUCH_TARGET / 2,
  },
}));
