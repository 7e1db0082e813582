import { createPickDocuments } from './createPickDocuments';

function createPicker() {
  const picker = {
    pick: jest.fn().mockResolvedValue([{ uri: 'file:///tmp/Inbox/ride.gpx', name: 'ride.gpx', size: 512 }]),
    keepLocalCopy: jest.fn(),
  };
  const deleteFile = jest.fn();
  return { picker, deleteFile, pickDocuments: createPickDocuments(picker, deleteFile) };
}

describe('createPickDocuments', () => {
  it('returns the URI of the file in the caches directory', async () => {
    const { picker, pickDocuments } = createPicker();
    picker.keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///Caches/1/ride.gpx' }]);

    expect(await pickDocuments()).toMatchObject([
      { uri: 'file:///Caches/1/ride.gpx', name: 'ride.gpx', byteCount: 512 },
    ]);
  });

  it('deletes the file in the caches directory', async () => {
    const { picker, deleteFile, pickDocuments } = createPicker();
    picker.keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///Caches/1/ride.gpx' }]);
    const [document] = await pickDocuments();

    await document?.deleteCopy();

    expect(deleteFile).toHaveBeenCalledWith('file:///Caches/1/ride.gpx');
  });

  it('rejects when a file cannot be moved', async () => {
    const { picker, pickDocuments } = createPicker();
    picker.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left' }]);

    await expect(pickDocuments()).rejects.toThrow('keepLocalCopy failed for ride.gpx: No space left');
  });

  it('returns no documents when the picker is canceled', async () => {
    const { picker, pickDocuments } = createPicker();
    picker.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await pickDocuments()).toEqual([]);
  });
});
