import Ionicons from '@expo/vector-icons/Ionicons';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import { useFonts } from 'expo-font';
import { FONT_FAMILIES } from '../constants/typography';

/** True once loading has ended. After a failure, text renders in the system font. */
export function useBundledFonts(): boolean {
  const [areLoaded, error] = useFonts({
    ...Ionicons.font,
    [FONT_FAMILIES.medium]: PlusJakartaSans_500Medium,
    [FONT_FAMILIES.semiBold]: PlusJakartaSans_600SemiBold,
    [FONT_FAMILIES.bold]: PlusJakartaSans_700Bold,
    [FONT_FAMILIES.extraBold]: PlusJakartaSans_800ExtraBold,
  });
  return areLoaded || error !== null;
}
