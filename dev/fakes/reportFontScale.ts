import { Dimensions } from 'react-native';

/**
 * Makes `useWindowDimensions` report the URL's `fontScale`, where a browser always has 1. Each
 * resize reads the parameter again.
 */
export function reportFontScale(): void {
  function applyFontScale(): void {
    const fontScale = Number(new URLSearchParams(window.location.search).get('fontScale') ?? 1);
    Object.assign(Dimensions.get('window'), { fontScale });
  }
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
}
