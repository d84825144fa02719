import { execFileSync } from 'node:child_process';

/** The native projects' settings, as Expo would generate them. */
function resolveConfig(variant: string) {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', APP_VARIANT: variant };
  const { android, ios } = JSON.parse(
    execFileSync(process.execPath, command, { env, encoding: 'utf8' }),
  )._internal.modResults;
  const granted = android.manifest.manifest['uses-permission'].filter(
    ({ $ }) => $['tools:node'] !== 'remove',
  );
  return { permissions: granted.map(({ $ }) => $['android:name']), infoPlist: ios.infoPlist };
}

test('a release build is dark, turns both ways and asks for no permission', () => {
  const { permissions, infoPlist } = resolveConfig('');
  expect(permissions).toEqual([]);
  expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  expect(infoPlist.UIUserInterfaceStyle).toBe('Dark');
  expect(infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
});

test('a development build can reach Metro', () => {
  expect(resolveConfig('development').permissions).toEqual(['android.permission.INTERNET']);
});
