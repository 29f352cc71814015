import { readAppConfig } from '../../src/services/device/readAppConfig';

const buildExpoConfig = (apiUrl) => ({
  hostUri: 'laptop.local:8081',
  extra: { apiUrl, developmentApiPort: '3000' },
});

describe('readAppConfig', () => {
  it("uses Metro's host for the API in development", () => {
    expect(readAppConfig(buildExpoConfig(), true).apiUrl).toBe('http://laptop.local:3000');
  });

  it('accepts an HTTPS address in a release build', () => {
    expect(readAppConfig(buildExpoConfig('https://api.example.com/'), false).apiUrl).toBe(
      'https://api.example.com',
    );
  });

  it.each([undefined, 'http://api.example.com'])('refuses %s in a release build', (apiUrl) => {
    expect(() => readAppConfig(buildExpoConfig(apiUrl), false)).toThrow(/API_URL must be an https/);
  });
});
