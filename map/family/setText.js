/** Writes only a changed `text`, which keeps a selection and stops repeated announcements. */
export function setText(element, text) {
  if (element.textContent !== text) {
    element.textContent = text;
  }
}
