import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, symlink } from 'node:fs/promises';
import { join } from 'node:path';
import { downloadFile, uploadFile } from '@ride/client/files/fileTransfers';
import { findHorse } from '@ride/client/horses/horseQueries';
import { deleteHorse, updateHorse } from '@ride/client/horses/horseWrites';
import { setHorsePhoto } from '@ride/client/photos/photoFiles';
import { reconcilePhotoCache } from '@ride/client/photos/reconcilePhotoCache';
import { listRejectedMutations } from '@ride/client/sync/syncQueries';
import { ApiError } from '@ride/core/api/ApiError';
import { getPhotoFileName, getPhotoPath } from '@ride/core/horses/horsePhoto';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createRider, createSyncedHorse, grantAccess, type TestRider } from '../../../test/factories';
import { createHorseViewer, HORSE_ACCESS_CELLS, revokeHorseAccess } from '../../../test/horseViewers';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { getPhotoDirectory } from './photoPaths';

/** Every write to this Linux device fails with ENOSPC. */
const FULL_DEVICE_PATH = '/dev/full';

const server = await setUpTestServer();
// The server would log the full disk.
server.app.log.level = 'silent';
const toUri = (bytes: Buffer | string) => URL.createObjectURL(new Blob([Buffer.from(bytes)]));
const createImage = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'brown' } });
const JPEG = await createImage(40, 30).jpeg().toBuffer();

async function createHorseWithQueuedPhoto(image: Buffer | string = JPEG) {
  const owner = await createRider(server);
  const horseId = await createSyncedHorse(owner);
  await setHorsePhoto(owner.database, owner.fileStorage, horseId, toUri(image));
  const photo = { horseId, photoId: (await findHorse(owner.database, horseId))?.photoId ?? '' };
  const directory = getPhotoDirectory(server.dependencies.storageDirectory, owner.userId);
  return {
    owner,
    horseId,
    directory,
    path: getPhotoPath(photo),
    filePath: join(directory, getPhotoFileName(photo)),
  };
}

async function createHorseWithPhoto(image = JPEG) {
  const horse = await createHorseWithQueuedPhoto(image);
  await horse.owner.sync();
  return horse;
}

async function createSharedHorseWithPhoto() {
  const horse = await createHorseWithPhoto();
  const coRider = await createRider(server);
  const grantId = await grantAccess(server, horse.owner, coRider, {
    horseId: horse.horseId,
    role: 'co_rider',
  });
  await coRider.sync();
  return { ...horse, coRider, grantId };
}

const putPhoto = (rider: TestRider, path: string, image: Buffer) =>
  uploadFile(rider, { method: 'PUT', path, sourceUri: toUri(image), contentType: 'image/jpeg' });

const getStatusCode = (transfer: Promise<unknown>) =>
  transfer.then(
    () => 200,
    (error: unknown) => (error instanceof ApiError ? error.statusCode : error),
  );

describe.each(HORSE_ACCESS_CELLS)('photo access of $role ($state)', (cell) => {
  const downloadStatus = cell.canView ? 200 : 404;
  const uploadStatus = cell.canView && cell.role !== 'owner' ? 403 : downloadStatus;

  it(`returns ${downloadStatus} for a download`, async () => {
    const { owner, horseId, path } = await createHorseWithPhoto();
    const viewer = await createHorseViewer(server, owner, horseId, cell);
    const file = { accountId: viewer.userId, fileName: 'download.jpg' };
    expect(await getStatusCode(downloadFile(viewer, { path, file }))).toBe(downloadStatus);
  });

  it(`returns ${uploadStatus} for an upload`, async () => {
    const { owner, horseId, path } = await createHorseWithPhoto();
    const viewer = await createHorseViewer(server, owner, horseId, cell);
    expect(await getStatusCode(putPhoto(viewer, path, JPEG))).toBe(uploadStatus);
  });
});

describe('storage', () => {
  it('removes metadata', async () => {
    const image = await createImage(40, 30)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .jpeg()
      .toBuffer();
    const { filePath } = await createHorseWithPhoto(image);
    expect((await sharp(await readFile(filePath)).metadata()).exif).toBeUndefined();
  });

  it('stores a large rotated PNG as an upright JPEG of 1600 pixels', async () => {
    const { filePath } = await createHorseWithPhoto(
      await createImage(2000, 1000).withMetadata({ orientation: 6 }).png().toBuffer(),
    );
    expect(await sharp(await readFile(filePath)).metadata()).toMatchObject({
      format: 'jpeg',
      width: 800,
      height: 1600,
    });
  });

  it('returns 413 with the limit for a body over 15 MB', async () => {
    const { owner, path } = await createHorseWithPhoto();
    const response = await owner.apiClient.runAuthorized((headers) =>
      server.app.inject({
        method: 'PUT',
        url: path,
        headers: { ...headers, 'content-type': 'image/jpeg' },
        payload: Buffer.alloc(15 * 1024 * 1024 + 1),
      }),
    );
    expect([response.statusCode, response.json().error.message]).toEqual([413, 'body exceeds 15 MB']);
  });

  it.each([
    ['text', 'not an image'],
    ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="4" height="4"/>'],
  ])('reports %s as a rejected edit without failing the sync', async (_, content) => {
    const { owner } = await createHorseWithQueuedPhoto(content);
    await owner.sync();
    expect(await listRejectedMutations(owner.database)).toMatchObject([{ code: 'invalid_photo' }]);
  });

  it.skipIf(!existsSync(FULL_DEVICE_PATH))('uploads the photo once a full disk has space again', async () => {
    const { owner, horseId, directory, filePath } = await createHorseWithQueuedPhoto();
    await mkdir(directory, { recursive: true });
    await symlink(FULL_DEVICE_PATH, filePath);
    await expect(owner.sync()).rejects.toMatchObject({ statusCode: 507, code: 'storage_full' });

    await rm(filePath);
    await owner.sync();

    expect(await findHorse(owner.database, horseId)).toMatchObject({ isPhotoStored: true });
  });

  it('receives a lost file again from the owner', async () => {
    const { owner, coRider, filePath } = await createSharedHorseWithPhoto();
    await rm(filePath);
    await reconcilePhotoCache(coRider);
    await owner.sync();
    await owner.sync();
    expect(existsSync(filePath)).toBe(true);
  });

  it.each([
    [
      'replaced',
      (owner: TestRider, horseId: string) =>
        setHorsePhoto(owner.database, owner.fileStorage, horseId, toUri(JPEG)),
      1,
    ],
    [
      'removed',
      (owner: TestRider, horseId: string) => updateHorse(owner.database, horseId, { photoId: null }),
      0,
    ],
    [
      'deleted with its horse',
      (owner: TestRider, horseId: string) => deleteHorse(owner.database, horseId),
      0,
    ],
  ])('deletes the file of a photo that is %s', async (_, editHorse, expectedFileCount) => {
    const { owner, horseId, directory } = await createHorseWithPhoto();
    await editHorse(owner, horseId);
    await owner.sync();
    await server.runJobs();
    expect(await readdir(directory)).toHaveLength(expectedFileCount);
  });
});

describe('reconcilePhotoCache', () => {
  it('downloads the photo of a shared horse', async () => {
    const { coRider } = await createSharedHorseWithPhoto();
    await reconcilePhotoCache(coRider);
    expect(await coRider.fileStorage.listFileNames(coRider.userId)).toHaveLength(1);
  });

  it('deletes the photo after revocation', async () => {
    const { coRider, grantId } = await createSharedHorseWithPhoto();
    await reconcilePhotoCache(coRider);
    await revokeHorseAccess(server, grantId);
    await coRider.sync();
    await reconcilePhotoCache(coRider);
    expect(await coRider.fileStorage.listFileNames(coRider.userId)).toEqual([]);
  });

  it('keeps a photo that waits for its upload', async () => {
    const { owner } = await createHorseWithQueuedPhoto();
    await reconcilePhotoCache(owner);
    expect(await owner.fileStorage.listFileNames(owner.userId)).toHaveLength(1);
  });
});
