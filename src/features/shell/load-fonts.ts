import Ionicons from '@expo/vector-icons/Ionicons';
import interMedium from '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf';
import interSemibold from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import interBold from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';
import interHeavy from '@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf';
import { loadAsync } from 'expo-font';

import { FONT_FAMILIES } from '@/constants/typography';

export function loadFonts(): Promise<void> {
  return loadAsync({
    ...Ionicons.font,
    [FONT_FAMILIES.medium]: interMedium,
    [FONT_FAMILIES.semibold]: interSemibold,
    [FONT_FAMILIES.bold]: interBold,
    [FONT_FAMILIES.heavy]: interHeavy,
  });
}
