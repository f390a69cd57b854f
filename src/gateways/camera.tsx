import { Camera, CameraView } from 'expo-camera';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';

import { createExpoPermission, type Permission } from './permission';

export interface QrScannerProps {
  /** Called repeatedly while a code is in view. */
  onScan: (text: string) => void;
}

export interface CameraGateway {
  permission: Permission;
  /** A camera preview that fills its parent. */
  QrScanner: ComponentType<QrScannerProps>;
}

function QrScanner({ onScan }: QrScannerProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

export const nativeCamera: CameraGateway = {
  permission: createExpoPermission(
    Camera.getCameraPermissionsAsync,
    Camera.requestCameraPermissionsAsync
  ),
  QrScanner,
};
