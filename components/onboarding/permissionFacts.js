import { Platform } from 'react-native';

const BACKGROUND_OPTION = Platform.select({ ios: 'Always Allow', default: 'Allow all the time' });

export const PERMISSION_FACTS = [
  {
    icon: 'map-marker-radius-outline',
    title: 'Precise location',
    text: 'Shows your teammates where you are, and tells them if you leave the route or stop moving.',
  },
  {
    icon: 'cellphone-lock',
    title: 'Location in the background',
    text: `Keeps sharing your location during a trip while the app is closed or the screen is off. Choose “${BACKGROUND_OPTION}”.`,
  },
  {
    icon: 'bell-ring-outline',
    title: 'Notifications',
    text: 'Lets you hear a teammate’s SOS or an alert with the phone in your pocket.',
  },
];
