import { Button } from './Button';
import { Illustration } from './Illustration';
import { Column } from './layout';
import { Text } from './Text';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';

/** An illustration, one sentence and one action. `action` holds the props of a `Button`. */
export function EmptyView({ icon, tone, title, message, action, children }) {
  const isCompact = useIsCompactLayout();
  return (
    <Column gap="$screen" paddingVertical={isCompact ? '$sm' : '$xl'}>
      <Illustration icon={icon} tone={tone} size={isCompact ? 140 : 196} />
      <Column gap="$sm">
        <Text role="heading" variant="heading" fontSize={23} lineHeight={30} textAlign="center">
          {title}
        </Text>
        <Text color="$textMuted" textAlign="center">
          {message}
        </Text>
      </Column>
      {action && <Button {...action} />}
      {children}
    </Column>
  );
}
