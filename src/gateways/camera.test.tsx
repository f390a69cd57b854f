import { render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';

import { nativeCamera } from './camera';

jest.mock('expo-camera', () => ({
  CameraView: jest.fn(() => null),
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

function renderScanner(onScan = jest.fn()) {
  render(<nativeCamera.QrScanner onScan={onScan} />);
  return screen.UNSAFE_getByType(CameraView).props;
}

describe('nativeCamera', () => {
  it('scans QR codes only', () => {
    expect(renderScanner().barcodeScannerSettings).toEqual({ barcodeTypes: ['qr'] });
  });

  it('reports the text of a scanned code', () => {
    const onScan = jest.fn();

    renderScanner(onScan).onBarcodeScanned({ type: 'qr', data: 'soleira:lock:SL12345678' });

    expect(onScan.mock.calls).toEqual([['soleira:lock:SL12345678']]);
  });

  it('reads the permission without a prompt', async () => {
    Camera.getCameraPermissionsAsync.mockResolvedValue({ status: 'undetermined' });

    expect(await nativeCamera.permission.getStatus()).toBe('undetermined');
    expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });
});
