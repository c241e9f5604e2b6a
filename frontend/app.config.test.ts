import createAppConfig from './app.config';

function createConfigWith(environment: Record<string, string>) {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'development', ...environment });
  return createAppConfig();
}

afterEach(() => jest.restoreAllMocks());

it('needs no setting in development', () => {
  expect(createConfigWith({}).extra).toEqual({ serverPort: 3000, hasGoogleMapsKey: false });
});

it('takes the development server port from PORT', () => {
  expect(createConfigWith({ PORT: '3100' }).extra?.serverPort).toBe(3100);
});

it('normalizes SERVER_URL to an origin', () => {
  const config = createConfigWith({ NODE_ENV: 'production', SERVER_URL: 'https://tally.example.com/' });

  expect(config.extra?.serverUrl).toBe('https://tally.example.com');
});

it.each(['', 'tally.example.com', 'http://tally.example.com', 'https://tally.example.com/api'])(
  'fails a release build with SERVER_URL "%s"',
  (serverUrl) => {
    expect(() => createConfigWith({ NODE_ENV: 'production', SERVER_URL: serverUrl })).toThrow(
      'SERVER_URL must be an HTTPS origin',
    );
  },
);

it('takes the store identifiers from the environment', () => {
  const config = createConfigWith({ IOS_BUNDLE_IDENTIFIER: 'com.example.ios', ANDROID_PACKAGE: 'com.example.android' });

  expect(config).toMatchObject({
    ios: { bundleIdentifier: 'com.example.ios' },
    android: { package: 'com.example.android' },
  });
});
