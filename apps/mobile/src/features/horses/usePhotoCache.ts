import { listPhotos } from '@ride/client/photos/photoFiles';
import { reconcilePhotoCache } from '@ride/client/photos/reconcilePhotoCache';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDependencies } from '../../platform/AppDependencies';
import { useAccountServices } from '../../state/AccountServices';
import { useDatabaseQuery } from '../../state/queries';
import { PHOTO_URI_QUERY_KEY } from './useHorsePhotoUri';

/**
 * Reconciles the cached photos when a photo changes, and after each sync, which retries a failed download.
 * Call it from an observer.
 */
export function usePhotoCache(): void {
  const { fileStorage } = useDependencies();
  const { database, apiClient, syncStore } = useAccountServices();
  const queryClient = useQueryClient();
  const { data: photos } = useDatabaseQuery(['photos'], listPhotos);
  const { mutate: reconcile } = useMutation({
    scope: { id: 'photoCache' },
    mutationFn: () => reconcilePhotoCache({ database, apiClient, fileStorage }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: [PHOTO_URI_QUERY_KEY] }),
  });
  useEffect(() => {
    if (photos) reconcile();
  }, [reconcile, photos, syncStore.lastSyncedAt]);
}
