import { View } from 'react-native';

import { Button } from '../ui/Button.js';
import { Icon } from '../ui/Icon.js';
import { ListRow } from '../ui/ListRow.js';

const STATUSES = {
  done: { label: 'Done', icon: 'check-circle', color: 'success' },
  warning: { label: 'Needs attention', icon: 'alert', color: 'warning' },
  problem: { label: 'Problem', icon: 'alert-circle', color: 'danger' },
  open: { label: 'Not done', icon: 'circle-outline', color: 'controlBorder' },
};

/** A ListRow whose `status` is a key of STATUSES. Its action is offered until it is done. */
export function ReadinessRow({ status, actionLabel, onAction, ...rowProps }) {
  const { label, icon, color } = STATUSES[status];
  const hasAction = status !== 'done' && Boolean(onAction);

  return (
    <ListRow
      leading={
        <View accessible role="img" aria-label={label}>
          <Icon name={icon} size={24} color={color} />
        </View>
      }
      titleColor={status === 'problem' ? 'danger' : 'text'}
      trailing={hasAction && <Button variant="text" label={actionLabel} onPress={onAction} />}
      {...rowProps}
    />
  );
}
