import { getInitials } from '../../shared/domain/format.js';
import { createElement, setText } from '../elements.js';

function createListItem({ memberId, label }, onSelect) {
  const avatar = createElement('span', 'hiker-avatar', getInitials(label));
  avatar.setAttribute('aria-hidden', 'true');
  // Only the name is a button, because text inside a button cannot be selected and copied.
  const nameButton = createElement('button', 'hiker-name', createElement('bdi', '', label));
  nameButton.setAttribute('aria-label', `Show ${label} on the map`);
  const fields = {
    badge: createElement('span', 'hiker-badge'),
    age: createElement('span', 'hiker-age'),
    coordinates: createElement('span', 'hiker-coordinates'),
    time: createElement('span', 'hiker-time'),
  };
  const element = createElement(
    'li',
    'hiker',
    avatar,
    createElement(
      'div',
      'hiker-details',
      createElement('div', 'hiker-line', nameButton, fields.age),
      createElement('div', 'hiker-line', fields.coordinates, fields.time),
      fields.badge,
    ),
  );
  element.addEventListener('click', () => onSelect(memberId));

  return {
    element,
    render(row, isSelected) {
      Object.entries(fields).forEach(([name, field]) => setText(field, row[name]));
      avatar.style.setProperty('--member-color', row.color);
      avatar.classList.toggle('is-stale', row.isHollow);
      nameButton.disabled = !row.position;
      element.classList.toggle('is-current', isSelected);
    },
  };
}

/** Keeps each member's elements between renders, so focus and selection survive every second. */
export function createMemberList(listElement, { onSelect }) {
  let itemsByMemberId = new Map();

  return {
    render(rows, selectedMemberId) {
      const hasSameMembers =
        rows.length === itemsByMemberId.size &&
        rows.every((row) => itemsByMemberId.has(row.memberId));
      if (!hasSameMembers) {
        itemsByMemberId = new Map(rows.map((row) => [row.memberId, createListItem(row, onSelect)]));
        listElement.replaceChildren(
          ...Array.from(itemsByMemberId.values(), (item) => item.element),
        );
      }
      for (const row of rows) {
        itemsByMemberId.get(row.memberId).render(row, row.memberId === selectedMemberId);
      }
    },
  };
}
