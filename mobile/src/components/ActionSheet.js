import { BottomSheet } from './BottomSheet';
import { CardList } from './Card';
import { ListRow } from './ListRow';

/** A sheet of `actions`, each the props of a `ListRow`. Choosing one closes the sheet. */
export function ActionSheet({ actions, onClose, ...props }) {
  return (
    <BottomSheet onClose={onClose} {...props}>
      <CardList>
        {actions.map(({ onPress, ...rowProps }, index) => (
          <ListRow
            key={index}
            {...rowProps}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </CardList>
    </BottomSheet>
  );
}
