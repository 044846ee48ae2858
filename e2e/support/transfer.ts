import type { Device } from './Device';

export interface TransferFile {
  name: string;
  bytes: Buffer;
}

export function createCsvFile(name: string, lines: string[]): TransferFile {
  return { name, bytes: Buffer.from(lines.join('\n')) };
}

/** Presses the button `buttonName`, and picks `file` in the document picker. */
export async function chooseFile(
  device: Device,
  { name, bytes }: TransferFile,
  buttonName = 'Choose a file',
): Promise<void> {
  await device.pickFiles(
    { name, mimeType: 'application/octet-stream', buffer: bytes },
    () => device.page.getByRole('button', { name: buttonName }).click(),
  );
}
