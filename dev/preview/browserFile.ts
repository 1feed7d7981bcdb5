import type { TextFile } from '@/services/dependencies/filePicker';

/** Opens the browser's file dialog. Returns null when the user cancels. */
export async function chooseBrowserFile(): Promise<TextFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  return file ? { name: file.name, text: await file.text() } : null;
}
