import which from 'which';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: [
    '--use-angle=swiftshader',
    '--enable-unsafe-swiftshader',
    '--disable-background-networking',
  ],
};
