import { resolveSsid, wifiNetworkSchema } from './wifi';

describe('resolveSsid', () => {
  it.each([
    [
      'another letter case and a trailing space',
      'casa paulista ',
      ['Casa Paulista'],
      'Casa Paulista',
    ],
    ['a missing accent', 'Recepcao', ['Recepção'], 'Recepção'],
    ['a network whose name ends in a space', 'Casa ', ['Casa', 'Casa '], 'Casa '],
    ['a name that matches two networks', 'casa', ['Casa', 'CASA'], 'casa'],
    ['a hidden network', ' Oculta ', ['Casa'], 'Oculta'],
  ])('resolves %s', (_description, typedSsid, scannedSsids, expectedSsid) => {
    expect(resolveSsid(typedSsid, scannedSsids)).toBe(expectedSsid);
  });
});

describe('wifiNetworkSchema', () => {
  it.each([
    [true, 'an open network', { password: '' }],
    [true, 'an SSID of 32 bytes', { ssid: 'ç'.repeat(16) }],
    [false, 'an SSID of 34 bytes', { ssid: 'ç'.repeat(17) }],
    [false, 'a blank SSID', { ssid: ' ' }],
    [false, 'a password of 7 bytes', { password: 'a'.repeat(7) }],
    [false, 'a password of 65 bytes', { password: 'a'.repeat(65) }],
  ])('returns validity %s for %s', (isValid, _description, fields) => {
    const network = { ssid: 'Casa', password: 'cafezinho', ...fields };

    expect(wifiNetworkSchema.isValidSync(network)).toBe(isValid);
  });

  it('keeps the spaces of a password', () => {
    expect(wifiNetworkSchema.cast({ ssid: 'Casa', password: ' bom dia ' }).password).toBe(
      ' bom dia '
    );
  });
});
