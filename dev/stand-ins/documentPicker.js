/** Opens the browser's file chooser in place of the phone's document picker. */
export function createDocumentPickerStandIn() {
  return {
    pickFile: () =>
      new Promise(resolve => {
        const input = document.createElement('input');
        input.type = 'file';
        input.addEventListener('cancel', () => resolve(null));
        input.addEventListener('change', () => {
          const [file] = input.files;
          resolve({ name: file.name, size: file.size, formPart: file });
        });
        input.click();
      }),
  };
}
