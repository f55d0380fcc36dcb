import { getFile } from './file-store.ts';

function downloadFile(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
}

export async function shareFile(uri: string): Promise<void> {
  downloadFile(await getFile(uri));
}

export async function shareText(text: string): Promise<void> {
  downloadFile(new File([text], 'shared.txt'));
}
