import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';

import { spacing } from '../../global/theme.js';
import { Button } from '../ui/Button.js';

const MIN_WIDTH_FOR_FULL_PADDING = 360;

export function TripButtons({ isOnBrand = false }) {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const style = { paddingHorizontal: width < MIN_WIDTH_FOR_FULL_PADDING ? 10 : spacing.lg };

  return (
    <>
      <Button
        label="New trip"
        icon="plus"
        variant={isOnBrand ? 'onBrand' : 'primary'}
        onPress={() => navigation.navigate('TripForm')}
        style={style}
      />
      <Button
        label="Join with code"
        icon="qrcode"
        variant={isOnBrand ? 'onBrandOutline' : 'secondary'}
        onPress={() => navigation.navigate('Join')}
        style={style}
      />
    </>
  );
}
