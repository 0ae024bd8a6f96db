import { Dimensions } from 'react-native';

/** Makes `useWindowDimensions` report `fontScale`, which is always 1 in a browser. */
export function reportFontScale(fontScale: number): void {
  const applyFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
}
