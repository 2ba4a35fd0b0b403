import { watchHeadingAsync } from 'expo-location';
import { Dimensions } from 'react-native';

const UNKNOWN_HEADING = -1;
// On the library's scale of 0 to 3, a lower level means an error of more than 35 degrees.
const MIN_CALIBRATION_LEVEL = 2;

function convertToHeadingDeg({ trueHeading, accuracy }) {
  const { width, height } = Dimensions.get('screen');
  // The sensor measures the phone's top edge, which in landscape is not the top of the screen.
  const isLandscape = width > height;
  if (isLandscape || trueHeading === UNKNOWN_HEADING || accuracy < MIN_CALIBRATION_LEVEL) {
    return null;
  }
  // Android adds a westward declination without wrapping the result.
  return (trueHeading + 360) % 360;
}

/** Calls `listener` with degrees from true north, or with null while the heading is unreliable. */
export function subscribeToHeading(listener) {
  const reportUnknownHeading = () => {
    listener(null);
  };
  const subscriptionPromise = watchHeadingAsync(
    (heading) => listener(convertToHeadingDeg(heading)),
    reportUnknownHeading,
  ).catch(reportUnknownHeading);

  return () => {
    subscriptionPromise.then((subscription) => subscription?.remove());
  };
}
