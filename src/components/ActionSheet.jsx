import {BottomSheet} from './BottomSheet';
import {ListRow} from './ListRow';

/** A menu of `{label, icon, isDestructive?, onPress}`. Falsy `actions` are skipped. */
export function ActionSheet({actions, ...sheetProps}) {
  function runAction(action) {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <BottomSheet isFullWidth {...sheetProps}>
      {actions.filter(Boolean).map(action => (
        <ListRow
          key={action.label}
          icon={action.icon}
          title={action.label}
          color={action.isDestructive ? 'danger' : 'text'}
          trailing={null}
          onPress={() => runAction(action)}
        />
      ))}
    </BottomSheet>
  );
}
