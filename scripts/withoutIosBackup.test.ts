const withoutIosBackup = jest.requireActual('../plugins/withoutIosBackup');

const APP_DELEGATE =
  'return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

async function applyPlugin(contents: string) {
  const { appDelegate: modifyAppDelegate } = withoutIosBackup({}).mods.ios;
  return (await modifyAppDelegate({ modRequest: {}, modResults: { contents } })).modResults
    .contents;
}

test('excludes the documents from backups before launch ends', async () => {
  expect(await applyPlugin(APP_DELEGATE)).toMatch(/isExcludedFromBackup = true[^]*return super/);
});

test('changes nothing in a second prebuild', async () => {
  const contents = await applyPlugin(APP_DELEGATE);
  expect(await applyPlugin(contents)).toBe(contents);
});

test('fails the build for an app delegate that it cannot modify', async () => {
  await expect(applyPlugin('')).rejects.toThrow('AppDelegate.swift');
});
