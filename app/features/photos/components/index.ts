export { CoverTile } from './CoverTile';
export { FailedPhotoList } from './FailedPhotoList';
export { ItemThumbnail } from './ItemThumbnail';
export { PhotoCarousel } from './PhotoCarousel';
export { PhotoStrip } from './PhotoStrip';
