import { getInitials } from '../../shared/domain/format.js';
import { Avatar } from '../ui/Avatar.js';

export function MemberAvatar({ label, color, isFresh, size }) {
  return <Avatar initials={getInitials(label)} color={color} isHollow={!isFresh} size={size} />;
}
