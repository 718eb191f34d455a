import Camera from 'lucide-react-native/icons/camera';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Button,
  Card,
  FieldFrame,
  Notice,
  Screen,
  SelectField,
  TextField,
  useZodForm,
} from '../../components';
import { useDirectoryEntry } from '../../hooks/directory/useDirectory';
import { useConversationActions } from '../../hooks/messaging/useConversationActions';
import { useSyncedSites } from '../../hooks/messaging/useSyncedSites';
import { useAction } from '../../hooks/useAction';
import { useCountries } from '../../hooks/useCountries';
import { useServices } from '../../hooks/useServices';
import { useStableCallback } from '../../hooks/useStableCallback';
import type { LocalFile } from '../../services/files';
import { getSkillOptions, SKILLS } from '../../utils/directory/skills';
import { requiredText } from '../../utils/fieldSchemas';
import { MAX_MESSAGE_LENGTH, MAX_MESSAGE_PHOTO_COUNT } from '../../utils/messaging/messageContent';
import { PhotoAttachments } from '../messaging/PhotoAttachments';
import type { ScreenProps } from '../navigation/types';
import { useUnsavedChangesGuard } from '../navigation/useUnsavedChangesGuard';
import { usePhotoPicker } from '../photos/usePhotoPicker';
import { CompanyHeading } from './CompanyHeading';

const schema = z.object({
  skill: z.enum(SKILLS),
  body: requiredText(MAX_MESSAGE_LENGTH),
  siteId: z.string().transform((id) => id || undefined),
});

export function QuoteRequestScreen({
  route,
  navigation,
}: ScreenProps<'QuoteRequest'>): ReactElement {
  const { t } = useTranslation();
  const { companyId, skill, siteId = '' } = route.params;
  const { files } = useServices();
  const entry = useDirectoryEntry(companyId).data;
  const { getCountryName } = useCountries();
  const { requestQuote } = useConversationActions();
  const sites = useSyncedSites().filter((site) => site.permissions.canEdit);
  const form = useZodForm(schema, { skill, body: '', siteId });
  const [photos, setPhotos] = useState<LocalFile[]>([]);
  const pickPhotos = usePhotoPicker((pickedFiles) => setPhotos([...photos, ...pickedFiles]));
  const isSentRef = useRef(false);
  useUnsavedChangesGuard(form.formState.isDirty || photos.length > 0);

  const deleteUnsentPhotos = useStableCallback(() => {
    if (!isSentRef.current) {
      photos.forEach((photo) => void files.deleteFile(photo));
    }
  });
  useEffect(() => deleteUnsentPhotos, [deleteUnsentPhotos]);

  const submission = useAction(
    async ({ body, ...quoteRequest }: z.output<typeof schema>) => {
      const conversationId = await requestQuote(companyId, { body, photos, quoteRequest });
      isSentRef.current = true;
      navigation.replace('Conversation', { conversationId });
    },
    { form },
  );

  return (
    <Screen
      footer={submission.errorMessage && <Notice tone="alert" message={submission.errorMessage} />}
      actions={
        <Button label={t('messaging.quote.submit')} onPress={form.handleSubmit(submission.run)} />
      }
    >
      {entry && (
        <Card>
          <CompanyHeading entry={entry} countryName={getCountryName(entry.country)} />
        </Card>
      )}
      <SelectField
        form={form}
        name="skill"
        label={t('messaging.quote.skill')}
        options={getSkillOptions(t)}
      />
      <TextField
        form={form}
        name="body"
        kind="multiline"
        label={t('messaging.quote.description')}
        hint={t('messaging.quote.descriptionHint')}
      />
      {sites.length > 0 && (
        <SelectField
          form={form}
          name="siteId"
          label={t('messaging.quote.site')}
          hint={t('messaging.quote.siteHint')}
          options={sites.map(({ id, name, address }) => ({
            value: id,
            label: name,
            description: address,
          }))}
          isOptional
        />
      )}
      <FieldFrame label={t('photos.title')} isOptional>
        <PhotoAttachments photos={photos} onChange={setPhotos} />
        {photos.length < MAX_MESSAGE_PHOTO_COUNT && (
          <Button
            variant="text"
            icon={Camera}
            label={t('photos.add')}
            onPress={() => pickPhotos(MAX_MESSAGE_PHOTO_COUNT - photos.length)}
          />
        )}
      </FieldFrame>
    </Screen>
  );
}
