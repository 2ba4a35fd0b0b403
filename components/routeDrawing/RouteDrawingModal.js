import { RouteEditor } from './RouteEditor.js';

/** Each opening starts an empty route. `onDone` receives a Route. */
export function RouteDrawingModal({ isVisible, onDone, onClose }) {
  return isVisible ? <RouteEditor onDone={onDone} onClose={onClose} /> : null;
}
