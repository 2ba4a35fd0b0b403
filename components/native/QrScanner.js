import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

/**
 * Requests the camera on mount. Calls `onScan` for every frame that shows a QR code, and `onDenied`
 * when the permission is refused or the camera cannot start.
 */
export function QrScanner({ onScan, onDenied, style }) {
  const [permission] = useCameraPermissions({ request: true });
  const isDenied = permission?.granted === false;
  const reportDenial = useEffectEvent(() => onDenied());

  useEffect(() => {
    if (isDenied) reportDenial();
  }, [isDenied]);

  if (!permission?.granted) return <View style={style} />;

  return (
    <CameraView
      facing="back"
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={() => onDenied()}
      style={style}
    />
  );
}
