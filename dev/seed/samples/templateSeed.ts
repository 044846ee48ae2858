import { findTemplate } from '@data/templates';

import type { SeedCollection } from '../seedFormat';

/** The name, appearance and fields of one of the app's templates. */
export function createTemplateSeed(templateId: string): SeedCollection {
  const template = findTemplate(templateId);
  if (!template) {
    throw new Error(`No template has the ID ${templateId}`);
  }
  const { name, icon, color, fields } = template;
  return { name, icon, color, fields: [...fields] };
}
