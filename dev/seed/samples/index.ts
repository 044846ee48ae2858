export { COINS_SEED, uploadCoinPhotos } from './coins';
export { FREEZER_SEED } from './freezer';
export { MOVING_BOXES_SEED } from './movingBoxes';
