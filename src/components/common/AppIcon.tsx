import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import type { ColorName } from '../../constants/colors';
import { useColorTokens } from '../../hooks/useColorTokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the text or the control beside it carries the meaning. */
export const AppIcon = memo(function AppIcon({ name, size = 20, color = 'text' }: AppIconProps) {
  const colors = useColorTokens();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
});
