import { buildServer } from '@dev/backend';
import { buildPreview } from '@dev/preview/previewServer';

export default async function buildProduct(): Promise<void> {
  await Promise.all([buildServer(), buildPreview()]);
}
