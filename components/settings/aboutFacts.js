export const SHARING_FACTS = [
  {
    icon: 'account-group-outline',
    title: 'Your teammates',
    text: 'Your name, color and readiness. During a trip also your position, battery, breaks and SOS, and your heart rate and steps if you turn them on. Someone who joins later sees the trip so far.',
  },
  {
    icon: 'link-variant',
    title: 'Anyone with a Family Share link',
    text: 'The trip’s name and state, and each member’s name, color and latest position. The trip shows you when a link is active. A link stops when it is revoked or expires, or 24 hours after the trip ends.',
  },
  {
    icon: 'eye-off-outline',
    title: 'No account, ads or analytics',
    text: 'Trailkin does not ask for your email address or phone number.',
  },
];

export const RETENTION_FACTS = [
  {
    icon: 'cloud-outline',
    title: 'On the server',
    text: 'A trip is stored with Google Firebase and deleted 30 days after it ends. A trip with no position for 30 days is ended for you.',
  },
  {
    icon: 'cellphone',
    title: 'On this phone',
    text: 'Until you choose “Delete all my data” or remove the app.',
  },
  {
    icon: 'cellphone-link',
    title: 'On your teammates’ phones',
    text: 'They keep their own history of the trips you shared, also after you delete yours.',
  },
];

export const MAP_CREDITS = [
  { icon: 'earth', title: 'Natural Earth', text: 'Land, water and borders. Public domain.' },
  {
    icon: 'map-marker-outline',
    title: 'GeoNames',
    text: 'Place names from geonames.org, under CC BY 4.0.',
  },
  {
    icon: 'layers-outline',
    title: 'Leaflet and Protomaps',
    text: 'They draw the map, under BSD licenses. An offline map that you add belongs to its own makers.',
  },
];

export const LIMIT_FACTS = [
  {
    icon: 'phone-alert-outline',
    title: 'An SOS reaches your team only',
    text: 'It does not call rescue services. In an emergency, also call the local emergency number.',
  },
  {
    icon: 'signal-off',
    title: 'It needs a connection',
    text: 'Without one, your position and an SOS wait on your phone. For remote areas, carry a satellite messenger or a beacon.',
  },
  {
    icon: 'battery-alert-variant-outline',
    title: 'It needs a running phone',
    text: 'A flat battery, a battery saver or swiping the app away stops updates and alerts.',
  },
  {
    icon: 'crosshairs-question',
    title: 'Positions can be wrong or old',
    text: 'Cliffs, gorges and forests mislead GPS. Check the age of a position before you rely on it.',
  },
];
