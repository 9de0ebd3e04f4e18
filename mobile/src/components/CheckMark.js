import Check from 'lucide-react-native/icons/check';

import { Icon } from './Icon';
import { Center } from './layout';

/** The visual state of a radio button, checkbox or completed step. Its parent carries the role. */
export function CheckMark({ isChecked, icon = Check, color = '$brand' }) {
  return (
    <Center
      width={26}
      height={26}
      borderRadius="$round"
      borderWidth={1}
      borderColor={isChecked ? color : '$inputBorder'}
      backgroundColor={isChecked ? color : 'transparent'}
    >
      {isChecked && <Icon icon={icon} color="$surface" size={16} strokeWidth={2.5} />}
    </Center>
  );
}
