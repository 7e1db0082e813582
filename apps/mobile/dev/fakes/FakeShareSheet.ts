import type { FileStorage } from '@ride/client/files/FileStorage';
import { observable, runInAction } from 'mobx';
import type { ShareFile } from '../../src/platform/ShareFile';

export class FakeShareSheet {
  /** Oldest first. */
  readonly sharedFiles = observable.array<{ fileName: string; uri: string }>();

  constructor(private readonly fileStorage: FileStorage) {}

  readonly shareFile: ShareFile = async (file) => {
    const uri = await this.fileStorage.findUri(file);
    if (uri === null) throw new Error(`fileName ${file.fileName} does not exist`);
    runInAction(() => this.sharedFiles.push({ fileName: file.fileName, uri }));
  };
}
