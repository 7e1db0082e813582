import type * as Keychain from 'react-native-keychain';
import { Emitter } from '../../../dev/fakes/Emitter';
import uploadFixture from '../../../ios/RideKit/Fixtures/fileUpload.json';
import { buildCredentials } from '../../../test/buildCredentials';
import { createDatabaseStorage } from './createDatabaseStorage';
import { createTokenStorage } from './createTokenStorage';
import { createUploadFile } from './createUploadFile';
import type { NativeUploadProgress } from './specs/NativeFileUploader';

// The package's entry point requires its native module, which Jest does not have.
const { ACCESSIBLE } = jest.requireActual<typeof Keychain>('react-native-keychain/src/enums');

describe('createTokenStorage', () => {
  const credentials = buildCredentials();

  function createKeychain() {
    const keychain = {
      ACCESSIBLE,
      getGenericPassword: jest.fn(),
      setGenericPassword: jest.fn().mockResolvedValue({ service: 'credentials' }),
      resetGenericPassword: jest.fn(),
    };
    return { keychain, storage: createTokenStorage(keychain) };
  }

  it('stores the credentials for this device only, readable while it is locked', async () => {
    const { keychain, storage } = createKeychain();

    await storage.save(credentials);

    expect(keychain.setGenericPassword).toHaveBeenCalledWith(
      credentials.account.id,
      JSON.stringify(credentials),
      {
        service: 'credentials',
        accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      },
    );
  });

  it.each([
    ['the stored credentials', { password: JSON.stringify(credentials) }, credentials],
    ['null without an entry', false, null],
    ['null for an entry that fails the schema', { password: '{}' }, null],
  ])('loads %s', async (_name, entry, expected) => {
    const { keychain, storage } = createKeychain();
    keychain.getGenericPassword.mockResolvedValue(entry);

    expect(await storage.load()).toEqual(expected);
  });

  it('rejects when the keychain cannot be read', async () => {
    const { keychain, storage } = createKeychain();
    keychain.getGenericPassword.mockRejectedValue(new Error('errSecInteractionNotAllowed'));

    await expect(storage.load()).rejects.toThrow('errSecInteractionNotAllowed');
  });

  it('rejects when the keychain stores nothing', async () => {
    const { keychain, storage } = createKeychain();
    keychain.setGenericPassword.mockResolvedValue(false);

    await expect(storage.save(credentials)).rejects.toThrow('setGenericPassword returned false');
  });
});

describe('createDatabaseStorage', () => {
  function createStorage() {
    const deletedFileNames: string[] = [];
    const storage = createDatabaseStorage(({ name }) =>
      Promise.resolve({
        executeRaw: () => Promise.resolve({ rawRows: [[1, 'Juniper']], columnNames: [], rowsAffected: 0 }),
        closeAsync: jest.fn(),
        delete: () => deletedFileNames.push(name),
      }),
    );
    return { storage, deletedFileNames };
  }

  it('returns rows as arrays of column values', async () => {
    const connection = await createStorage().storage.open('account-1');

    expect(await connection.execute('select id, name from horses', [])).toEqual([[1, 'Juniper']]);
  });

  it('deletes only the account’s own file', async () => {
    const { storage, deletedFileNames } = createStorage();

    await storage.delete('account-1');

    expect(deletedFileNames).toEqual(['account-1.sqlite']);
  });
});

describe('createUploadFile', () => {
  function startUpload() {
    const progressEvents = new Emitter<NativeUploadProgress>();
    const nativeModule = {
      upload: jest.fn().mockResolvedValue({ statusCode: 200, bodyText: '{}' }),
      cancelUpload: jest.fn(),
      onProgress: jest
        .fn()
        .mockImplementation((listener) => ({ remove: progressEvents.subscribe(listener) })),
    };
    const abortController = new AbortController();
    const onProgress = jest.fn();
    const response = createUploadFile(nativeModule)({
      ...uploadFixture,
      method: 'POST',
      signal: abortController.signal,
      onProgress,
    });
    const [uploadId, uploadJson] = nativeModule.upload.mock.calls[0];
    return { nativeModule, progressEvents, abortController, onProgress, response, uploadId, uploadJson };
  }

  it('passes the upload in the form that RideKit decodes', () => {
    expect(JSON.parse(startUpload().uploadJson)).toEqual(uploadFixture);
  });

  it('reports only its own progress', () => {
    const { progressEvents, onProgress, uploadId } = startUpload();

    progressEvents.emit({ uploadId: 'other', sentByteCount: 1, totalByteCount: 2 });
    progressEvents.emit({ uploadId, sentByteCount: 30, totalByteCount: 90 });

    expect(onProgress.mock.calls).toEqual([[30, 90]]);
  });

  it('reports no progress after the response', async () => {
    const { progressEvents, onProgress, response, uploadId } = startUpload();
    await response;

    progressEvents.emit({ uploadId, sentByteCount: 90, totalByteCount: 90 });

    expect(onProgress).not.toHaveBeenCalled();
  });

  it('cancels the native upload when the signal aborts', () => {
    const { nativeModule, abortController, uploadId } = startUpload();

    abortController.abort();

    expect(nativeModule.cancelUpload).toHaveBeenCalledWith(uploadId);
  });
});
