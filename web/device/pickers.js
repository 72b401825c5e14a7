const IMAGE_TYPES = 'image/*,.heic,.heif';

const acceptedTypesByKind = {
  document: `application/pdf,${IMAGE_TYPES}`,
  spreadsheet: '.csv,.tsv,.txt,.xlsx',
};

const openFileDialog = attributes =>
  new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', ...attributes });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const [file] = input.files;
      resolve({ name: file.name, size: file.size, formPart: file });
    });
    input.click();
  });

export const pickers = {
  pickFile: kind => openFileDialog({ accept: acceptedTypesByKind[kind] }),
  pickPhoto: () => openFileDialog({ accept: IMAGE_TYPES }),
  takePhoto: () =>
    openFileDialog({ accept: 'image/*', capture: 'environment' }),
};
