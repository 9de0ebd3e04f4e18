import { Icon } from './Icon';
import { Center } from './layout';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { color: '$text' },
  primary: { color: '$background', backgroundColor: '$text' },
  muted: { color: '$text', backgroundColor: '$surfaceMuted' },
};

export function IconButton({ icon, variant = 'plain', isBusy = false, onPress, ...props }) {
  const { color, backgroundColor } = VARIANTS[variant];
  return (
    <Touchable aria-busy={isBusy} onPress={isBusy ? undefined : onPress} {...props}>
      <Center
        width="$target"
        height="$target"
        borderRadius="$round"
        backgroundColor={backgroundColor}
      >
        {isBusy ? <Spinner color={color} /> : <Icon icon={icon} color={color} size={22} />}
      </Center>
    </Touchable>
  );
}
