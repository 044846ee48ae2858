import { PhotoViewerScreen } from '@app/features/photos/screens/PhotoViewerScreen';
import type { Route } from '@app/navigation/types';

export type PhotoParams = {
  PhotoViewer: { collectionId: string; itemId: string; initialIndex: number };
};

export const photoRoutes: Route[] = [
  {
    name: 'PhotoViewer',
    component: PhotoViewerScreen,
    presentation: 'fullScreen',
  },
];
