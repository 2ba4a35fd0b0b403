.map-overlay {
  position: absolute;
  z-index: 800;
  box-sizing: border-box;
  color: var(--secondaryText);
  pointer-events: none;
}

.north-mark,
.terrain-note,
.map-credit {
  padding: 1px 6px;
  border-radius: 5px;
  background: rgb(255 255 255 / 82%);
}

.map-buttons {
  right: 4px;
  bottom: 4px;
}

.map-button {
  display: grid;
  place-items: center;
  width: 48px;
  height: 48px;
  color: var(--action);
  font-size: 22px;
}

.map-button .map-icon {
  box-sizing: content-box;
  padding: 9px;
  border-radius: 50%;
  background: var(--surface);
  box-shadow: 0 1px 4px rgb(11 18 56 / 28%);
}

.zoom-buttons {
  margin-bottom: 8px;
}

/* A small map has no room for every button. Pinch, double tap, wheel and keyboard still zoom it. */
@container (max-height: 380px) {
  .map-buttons.is-long .zoom-buttons {
    display: none;
  }
}

.north-mark {
  top: 8px;
  right: 14px;
  text-align: center;
}

.north-mark .map-icon {
  font-size: 16px;
}

.terrain-note {
  top: 8px;
  left: 8px;
  max-width: calc(100% - 64px);
}

.scale-bar {
  bottom: 26px;
  left: 14px;
  padding-bottom: 3px;
  background:
    linear-gradient(currentColor 0 0) bottom / 100% 1.5px,
    linear-gradient(currentColor 0 0) bottom left / 1.5px 7px,
    linear-gradient(currentColor 0 0) bottom right / 1.5px 7px;
  background-repeat: no-repeat;
  filter: drop-shadow(0 0 1px var(--surface)) drop-shadow(0 0 1px var(--surface));
  text-align: center;
  white-space: nowrap;
}

.map-credit {
  bottom: 4px;
  left: 8px;
  max-width: calc(100% - 70px);
  overflow: hidden;
  font-family: system-ui, sans-serif;
  font-weight: 400;
  text-overflow: ellipsis;
  white-space: nowrap;
}

/* In a map this low, a column of buttons would run into the north mark. */
@container (max-height: 195px) {
  .map-buttons {
    display: flex;
  }

  .zoom-buttons {
    display: none;
  }

  .map-credit {
    max-width: calc(100% - 156px);
  }
}
