import { Icon } from '../../../components/Icon';
import { Center } from '../../../components/layout';
import { ListRow } from '../../../components/ListRow';

export function ActionRow({ icon, ...props }) {
  const leading = (
    <Center width={40}>
      <Icon icon={icon} />
    </Center>
  );
  return <ListRow leading={leading} {...props} />;
}
