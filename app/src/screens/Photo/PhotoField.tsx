import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { IconTile } from '../../components/Badge/IconTile';
import { Picture } from '../../components/Badge/Picture';
import { usePicture } from '../../components/Badge/usePicture';
import { Button } from '../../components/Button/Button';
import { IconButton } from '../../components/Button/IconButton';
import { Notice } from '../../components/Feedback/Notice';
import { Field, memoField, type Bound } from '../../components/Input/Field';
import { ListRow } from '../../components/List/ListRow';
import { openSystemSettings } from '../../device/openSystemSettings';
import { pickPhoto } from '../../device/pickPhoto';
import { useTierGate } from '../../navigation/useTierGate';
import type { PhotoChange } from '../../store/actions/photos';
import { useStoreSelector } from '../../store/hooks';
import { selectQueuedPhoto } from '../../store/selectors';
import { photoTexts as texts } from '../../texts/photo';

/** The field's rule in a form. Its value goes to `changePhoto` once the record is saved. */
export const photoChange: z.ZodType<PhotoChange, PhotoChange> = z.custom();

interface PhotoFieldProps {
  kind: 'teams' | 'athletes';
  groupId: string;
  /** Of the stored record, if there is one. */
  id?: string;
  url?: string | null;
}

export const PhotoField = memoField(
  <Values extends FieldValues, Parsed>({
    control,
    name,
    kind,
    groupId,
    id,
    url,
  }: Bound<Values, Parsed> & PhotoFieldProps): ReactElement => {
    const { field } = useController({ control, name });
    const gate = useTierGate();
    const queued = useStoreSelector(state => selectQueuedPhoto(state, id));
    const [trouble, setTrouble] = useState<'denied' | 'failed'>();
    const change: PhotoChange = field.value;

    const saved = usePicture(id, url);
    const picked = typeof change === 'object' ? change : undefined;
    const uri = change === 'unchanged' ? saved : picked?.uri;
    // A stored picture can be changed or removed even while it cannot be loaded.
    const hasPicture = Boolean(change === 'unchanged' ? queued || url : picked);
    const status = picked ? texts.picked : queued && texts.queued;

    const pick = async (): Promise<void> => {
      const result = await pickPhoto();
      setTrouble(undefined);
      if (result.outcome === 'picked') {
        field.onChange(result.photo);
      } else if (result.outcome !== 'cancelled') {
        setTrouble(result.outcome);
      }
    };

    return (
      <Field label={texts[kind].label}>
        <ListRow
          title={hasPicture ? texts[kind].change : texts[kind].add}
          subtitle={hasPicture ? status : texts.optional}
          leading={
            uri ? (
              <Picture kind={kind} uri={uri} size={56} />
            ) : (
              <IconTile icon={ImagePlus} />
            )
          }
          action={
            hasPicture && (
              <IconButton
                bare
                icon={Trash}
                label={texts[kind].remove}
                onPress={() => field.onChange('removed')}
              />
            )
          }
          onPress={() => gate({ kind: 'photo', groupId }, pick)}
        />
        {trouble && <Notice tone="error" text={texts[trouble]} />}
        {trouble === 'denied' && (
          <Button
            variant="link"
            label={texts.openSettings}
            onPress={openSystemSettings}
          />
        )}
      </Field>
    );
  },
);
