import { Text } from '../ui/Text.js';

export function Disclaimer({ variant = 'metadata', ...textProps }) {
  return (
    <Text variant={variant} {...textProps}>
      Trailkin is not an emergency service. It does not replace rescue services, satellite
      communication, judgment or preparation.
    </Text>
  );
}
