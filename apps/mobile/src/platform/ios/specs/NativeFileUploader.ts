import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type NativeUploadProgress = { uploadId: string; sentByteCount: number; totalByteCount: number };

export interface Spec extends TurboModule {
  /** `uploadJson` is the JSON of RideKit's FileUpload. Rejects when no response arrives. */
  upload(uploadId: string, uploadJson: string): Promise<{ statusCode: number; bodyText: string }>;
  cancelUpload(uploadId: string): void;
  readonly onProgress: CodegenTypes.EventEmitter<NativeUploadProgress>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('FileUploader');
