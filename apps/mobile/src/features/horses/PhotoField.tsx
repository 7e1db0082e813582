import type { Horse } from '@ride/core/horses/horse';
import { MAX_PHOTO_BYTE_COUNT, MAX_PHOTO_MEGABYTE_COUNT } from '@ride/core/horses/horsePhoto';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { useState } from 'react';
import { useDependencies } from '../../platform/AppDependencies';
import { useAction } from '../../state/queries';
import { IconBadge } from '../../ui/badges';
import { Button } from '../../ui/Button';
import { FieldNote } from '../../ui/FieldNote';
import { Column, Row } from '../../ui/layout';
import { Touchable } from '../../ui/Touchable';
import { HorseAvatar } from './HorseAvatar';

const AVATAR_SIZE = 112;

export type PhotoEdit = { type: 'unchanged' | 'removed' } | { type: 'picked'; uri: string };

interface PhotoFieldProps {
  /** Null while a horse is being added. */
  horse: Horse | null;
  edit: PhotoEdit;
  onChange: (edit: PhotoEdit) => void;
}

export function PhotoField({ horse, edit, onChange }: PhotoFieldProps) {
  const { pickPhoto } = useDependencies();
  const [isTooLarge, setIsTooLarge] = useState(false);
  const pick = useAction({
    errorTitle: 'Couldn’t open that photo',
    run: pickPhoto,
    onSuccess(photo) {
      if (!photo) return;
      const isWithinLimit = photo.byteCount <= MAX_PHOTO_BYTE_COUNT;
      setIsTooLarge(!isWithinLimit);
      if (isWithinLimit) onChange({ type: 'picked', uri: photo.uri });
    },
  });
  const previewUri = edit.type === 'picked' ? edit.uri : undefined;
  const photoId = edit.type === 'unchanged' ? (horse?.photoId ?? null) : null;
  const hasPhoto = previewUri !== undefined || photoId !== null;

  function removePhoto() {
    setIsTooLarge(false);
    onChange({ type: 'removed' });
  }

  return (
    <Column align="center" gap="xs">
      <Touchable aria-label="Choose a photo" onPress={() => pick.mutate()}>
        {horse || hasPhoto ? (
          <HorseAvatar
            horse={horse && { id: horse.id, photoId }}
            previewUri={previewUri}
            size={AVATAR_SIZE}
          />
        ) : (
          <IconBadge icon={CameraIcon} size={AVATAR_SIZE} />
        )}
      </Touchable>
      <Row wrap justify="center">
        <Button
          label={hasPhoto ? 'Change photo' : 'Add photo'}
          variant="plain"
          size="compact"
          onPress={() => pick.mutate()}
        />
        {hasPhoto && (
          <Button label="Remove photo" variant="plainDanger" size="compact" onPress={removePhoto} />
        )}
      </Row>
      {isTooLarge && (
        <FieldNote error={`That photo is over ${MAX_PHOTO_MEGABYTE_COUNT} MB. Choose a smaller one.`} />
      )}
    </Column>
  );
}
