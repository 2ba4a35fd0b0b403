/** Stack options of a form: it slides up and covers the whole window on both platforms. */
export const modalOptions = {
  presentation: 'modal',
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};
