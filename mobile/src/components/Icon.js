import { Column } from './layout';
import { useThemeColors } from '../hooks/useThemeColors';

/** A decorative Lucide icon. `color` is a theme token. */
export function Icon({ icon: LucideIcon, color = '$text', size = 20, strokeWidth = 1.75 }) {
  const colors = useThemeColors();
  return (
    <Column aria-hidden>
      <LucideIcon color={colors[color.slice(1)]} size={size} strokeWidth={strokeWidth} />
    </Column>
  );
}
