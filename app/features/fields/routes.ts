import type { Route } from '@app/navigation/types';

export type FieldParams = {
  Fields: { collectionId: string };
  FieldEditor: { collectionId: string; fieldId?: string };
};

export const fieldRoutes: Route[] = [];
