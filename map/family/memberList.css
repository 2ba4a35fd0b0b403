.hiker {
  display: flex;
  align-items: center;
  gap: 12px;
}

.hiker:has(:enabled) {
  cursor: pointer;
}

.hiker:has(:enabled):active,
.hiker.is-current {
  background: var(--actionSoft);
}

.hiker-avatar {
  display: grid;
  flex: none;
  place-content: center;
  width: 2.25rem;
  height: 2.25rem;
  border: 2px solid var(--member-color);
  border-radius: 50%;
  background: var(--member-color);
  color: var(--onBrand);
  font-weight: 600;
}

.hiker-avatar.is-stale {
  border-style: dashed;
  background: var(--surface);
  color: var(--member-color);
}

.hiker-details {
  flex: 1;
  min-width: 0;
}

.hiker-line {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: 12px;
}

.hiker-name {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font-size: 1rem;
  text-align: left;
  cursor: inherit;
}

.hiker-age {
  font-size: 1rem;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
}

.hiker-coordinates {
  user-select: all;
}

.hiker-time {
  color: var(--secondaryText);
  font-size: 0.8125rem;
}

.hiker-badge {
  display: inline-block;
  margin-top: 4px;
  padding: 2px 7px;
  border-radius: 5px;
  background: var(--warningSoft);
  color: var(--warning);
  font-size: 0.75rem;
  font-weight: 600;
}

.hiker-badge:empty {
  display: none;
}
