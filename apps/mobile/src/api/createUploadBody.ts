import type { PickedFile } from '../device/DeviceServices';

export function createUploadBody(file: PickedFile): FormData {
  const body = new FormData();
  // React Native accepts a `{ uri, name, type }` object where the standard FormData takes a Blob.
  body.append('file', file.formDataPart as Blob);
  return body;
}
