import { Dimensions } from 'react-native';

/** Makes `useWindowDimensions` report `fontScale`, which react-native-web fixes at 1. */
export function emulateFontScale(fontScale: number): void {
  function overrideDimensions(): void {
    Dimensions.get('window').fontScale = fontScale;
  }
  overrideDimensions();
  Dimensions.addEventListener('change', overrideDimensions);
}
