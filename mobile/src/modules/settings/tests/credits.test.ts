import lockfile from '../../../../../package-lock.json';
import { CREDIT_SECTIONS } from '../logic/credits';

const credits = CREDIT_SECTIONS.flatMap((section) => section.credits);
const lockedPackages = lockfile.packages as Record<string, { license?: string }>;
const dependencyNames = Object.keys({
  ...lockfile.packages.mobile.dependencies,
  ...lockfile.packages.ocr.dependencies,
}).filter((name) => !name.startsWith('@mafhoom/'));

function findCredit(packageName: string) {
  return credits.find(({ packages }) =>
    packages.some((pattern) =>
      pattern.endsWith('*')
        ? packageName.startsWith(pattern.slice(0, -1))
        : packageName === pattern,
    ),
  );
}

test('every dependency of the app is credited', () => {
  expect(dependencyNames.filter((name) => !findCredit(name))).toEqual([]);
});

test('each credit names the licences that its packages declare', () => {
  const missingLicences = dependencyNames.flatMap((name) =>
    (lockedPackages[`node_modules/${name}`].license?.split(' AND ') ?? [])
      .filter((licence) => !findCredit(name)?.licence.includes(licence))
      .map((licence) => `${name}: ${licence}`),
  );

  expect(missingLicences).toEqual([]);
});
