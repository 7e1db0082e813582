import { getPhotoFile } from '@ride/client/photos/photoFiles';
import type { Horse } from '@ride/core/horses/horse';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useDependencies } from '../../platform/AppDependencies';
import { useAccountServices } from '../../state/AccountServices';

export const PHOTO_URI_QUERY_KEY = 'photoUri';

/** Null until the photo is on this phone. usePhotoCache downloads it. */
export function useHorsePhotoUri(horse: Pick<Horse, 'id' | 'photoId'> | null): string | null {
  const { fileStorage } = useDependencies();
  const { database } = useAccountServices();
  const file = horse?.photoId
    ? getPhotoFile(database.accountId, { horseId: horse.id, photoId: horse.photoId })
    : null;
  const query = useQuery({
    queryKey: [PHOTO_URI_QUERY_KEY, file],
    queryFn: file ? () => fileStorage.findUri(file) : skipToken,
    staleTime: Infinity,
  });
  return query.data ?? null;
}
