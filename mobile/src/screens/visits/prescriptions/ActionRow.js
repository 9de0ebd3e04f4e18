import { Icon } from '../../../components/Icon';
import { Center } from '../../../components/layout';
import { ListRow } from '../../../components/ListRow';
import { useHasLargeText } from '../../../hooks/useHasLargeText';

export function ActionRow({ icon, ...props }) {
  const hasLargeText = useHasLargeText();
  const leading = hasLargeText ? null : (
    <Center width={40}>
      <Icon icon={icon} />
    </Center>
  );
  return <ListRow leading={leading} {...props} />;
}
