import Constants from 'expo-constants';
import { getServerUrl } from './getServerUrl';

jest.mock('expo-constants', () => ({ expoConfig: null }));

function mockConfig({ hostUri, serverUrl }: { hostUri?: string; serverUrl?: string }): void {
  Constants.expoConfig = { name: 'App', slug: 'app', hostUri, extra: { serverUrl, serverPort: 3100 } };
}

it('prefers the configured server URL', () => {
  mockConfig({ hostUri: '192.168.1.20:8081', serverUrl: 'https://tally.example.com' });

  expect(getServerUrl()).toBe('https://tally.example.com');
});

it.each([
  ['192.168.1.20:8081', 'http://192.168.1.20:3100'],
  ['laptop.local', 'http://laptop.local:3100'],
  ['[fd00::1]:8081', 'http://[fd00::1]:3100'],
])('derives the development server from hostUri %s', (hostUri, expectedUrl) => {
  mockConfig({ hostUri });

  expect(getServerUrl()).toBe(expectedUrl);
});

it('names SERVER_URL when the config has no address', () => {
  mockConfig({});

  expect(getServerUrl).toThrow('SERVER_URL');
});
