.map-caption {
  max-width: 150px;
  padding: 0 3px;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.route-symbol,
.route-label .map-caption,
.callout-dot {
  position: absolute;
  box-sizing: border-box;
  transform: translate(-50%, -50%);
}

.route-symbol {
  display: grid;
  place-items: center;
  width: 22px;
  height: 22px;
  border: 2px solid var(--surface);
  border-radius: 7px;
  background: var(--text);
  color: var(--surface);
  font-size: 14px;
}

.route-label .map-caption {
  top: -20px;
  /* A solid halo, which interrupts the route line behind the letters. */
  text-shadow:
    2px 0 1px var(--mapGround),
    -2px 0 1px var(--mapGround),
    0 2px 1px var(--mapGround),
    0 -2px 1px var(--mapGround),
    1.5px 1.5px 1px var(--mapGround),
    -1.5px 1.5px 1px var(--mapGround),
    1.5px -1.5px 1px var(--mapGround),
    -1.5px -1.5px 1px var(--mapGround);
}

.is-waypoint .route-symbol {
  width: 11px;
  height: 11px;
  border-width: 1.5px;
  border-radius: 2px;
  transform: translate(-50%, -50%) rotate(45deg);
}

.is-distance .route-symbol {
  width: 9px;
  height: 9px;
  border-color: var(--action);
  background: var(--surface);
}

.is-waypoint .map-caption,
.is-distance .map-caption {
  top: -15px;
}

.is-distance .map-caption {
  color: var(--action);
}

.is-covered .map-caption {
  display: none;
}

.callout-dot {
  width: 9px;
  height: 9px;
  border: 1.5px solid var(--surface);
  border-radius: 50%;
  background: var(--color);
}

.callout-dot.is-hollow {
  border-color: var(--color);
  background: var(--surface);
}

.callout-leader {
  position: absolute;
  top: -0.75px;
  height: 1.5px;
  background: var(--color);
  opacity: 0.55;
  transform-origin: 0 50%;
}

.member-marker {
  position: absolute;
  top: -16px;
  left: -24px;
  display: flex;
  flex-direction: column;
  align-items: center;
  width: 48px;
  min-height: 48px;
}

.member-disc {
  display: grid;
  place-items: center;
  box-sizing: border-box;
  width: 32px;
  height: 32px;
  border: 2px solid var(--surface);
  border-radius: 50%;
  background: var(--color);
  box-shadow: 0 1px 3px rgb(11 18 56 / 30%);
  color: var(--surface);
  white-space: nowrap;
}

.is-hollow .member-disc {
  border: 2px dashed var(--color);
  background: var(--surface);
  box-shadow: none;
  color: var(--color);
}

.is-self .member-disc {
  box-shadow: 0 0 0 1.5px var(--color);
}

.member-marker[aria-pressed='true'] .member-disc {
  box-shadow: 0 0 0 3px var(--text);
}

.member-marker .map-caption {
  display: flex;
  margin-top: 2px;
  padding: 0 4px;
  max-width: none;
  border-radius: 5px;
  background: rgb(255 255 255 / 90%);
}

.member-marker.is-compact {
  top: -13px;
  left: -16px;
  width: 32px;
  min-height: 42px;
}

.is-compact .member-disc {
  width: 26px;
  height: 26px;
  margin-bottom: -2px;
  border-width: 1.5px;
}

.member-name {
  max-width: 76px;
  overflow: hidden;
  text-overflow: ellipsis;
}

.member-age {
  white-space: pre;
}

.is-drawing .member-marker {
  pointer-events: none;
}

.alert-pin {
  position: absolute;
  top: -18px;
  left: -24px;
  display: grid;
  place-items: center;
  width: 48px;
  height: 36px;
}

.alert-sign {
  padding: 4px;
  border: 2px solid var(--surface);
  border-radius: 8px;
  background: var(--color);
  box-shadow: 0 1px 3px rgb(11 18 56 / 30%);
  color: var(--surface);
  font-size: 16px;
}

.is-sos .alert-sign {
  padding: 4px 7px;
  font-size: 13px;
}

.is-hollow .alert-sign {
  border: 1px solid var(--color);
  background: var(--surface);
  box-shadow: none;
  color: var(--color);
}

.waypoint-handle {
  position: absolute;
  top: -22px;
  left: -22px;
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
}

.waypoint-number {
  min-width: 20px;
  border: 2px solid var(--action);
  border-radius: 12px;
  background: var(--surface);
  color: var(--action);
  line-height: 20px;
  text-align: center;
}

.is-last .waypoint-number {
  background: var(--action);
  box-shadow: 0 0 0 2px var(--surface);
  color: var(--surface);
}
