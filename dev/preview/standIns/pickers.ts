import type { PickedFile, PickerService } from '@kerasma/mobile/src/device/DeviceServices';

function pickFiles(accept: string, maxCount: number): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    multiple: maxCount > 1,
  });
  return new Promise(resolve => {
    input.oncancel = () => resolve([]);
    input.onchange = () => {
      const files = [...(input.files ?? [])].slice(0, maxCount);
      resolve(
        files.map(file => ({
          name: file.name,
          uri: URL.createObjectURL(file),
          sizeBytes: file.size,
          formDataPart: file,
        })),
      );
    };
    input.click();
  });
}

export const pickers: PickerService = {
  pickPhotos: maxCount => pickFiles('image/*', maxCount),
  pickSpreadsheet: async () => (await pickFiles('.csv,.tsv,.txt,.xlsx', 1))[0] ?? null,
};
