export const CONTAINER_ICON = 'package-variant';
