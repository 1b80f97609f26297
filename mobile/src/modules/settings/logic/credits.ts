export interface Credit {
  name: string;
  holder: string;
  licence: string;
  /** The npm packages that the credit covers. A trailing `*` matches any suffix. */
  packages: readonly string[];
}

function createCredit(
  name: string,
  holder: string,
  licence: string,
  ...packages: string[]
): Credit {
  return { name, holder, licence, packages };
}

export const CREDIT_SECTIONS = [
  {
    name: 'translation',
    credits: [
      createCredit('Firefox Translations models', 'Mozilla', 'MPL-2.0'),
      createCredit(
        'Bergamot Translator',
        'The Bergamot project',
        'MPL-2.0',
        '@browsermt/bergamot-translator',
      ),
      createCredit('eld language detector', '© 2023 Nito T.M.', 'Apache-2.0', 'eld'),
    ],
  },
  {
    name: 'recognition',
    credits: [
      createCredit(
        'Tesseract',
        'The Tesseract OCR project; WebAssembly build by antimatter15 and contributors',
        'Apache-2.0',
        'tesseract.js-core',
      ),
      createCredit(
        'Tesseract data',
        'The Tesseract OCR project; packaged by Balearica and jeromewu',
        'Apache-2.0, MIT',
        '@tesseract.js-data/*',
      ),
      createCredit('ML Kit', 'Google', 'ML Kit Terms of Service'),
    ],
  },
  {
    name: 'design',
    credits: [
      createCredit(
        'IBM Plex Sans Arabic',
        '© 2017 IBM Corp. with Reserved Font Name “Plex”; package © 2020 Expo',
        'OFL-1.1, MIT',
        '@expo-google-fonts/*',
      ),
      createCredit('Ionicons', '© Ionic (Drifty)', 'MIT'),
    ],
  },
  {
    name: 'references',
    credits: [
      createCredit(
        'CMU Pronouncing Dictionary',
        'Carnegie Mellon University; package © 2015 Zeke Sikelianos',
        'ISC',
        'cmu-pronouncing-dictionary',
      ),
      createCredit(
        'CEFR-J Wordlist 1.5',
        'Compiled by Yukio Tono, Tokyo University of Foreign Studies',
        'Free with citation',
      ),
      createCredit('Ayaspell', 'Mohamed Kebdani', 'GPL-2.0, LGPL-2.1 or MPL-1.1'),
    ],
  },
  {
    name: 'libraries',
    credits: [
      createCredit(
        'Async Storage, NetInfo',
        '© 2015–present Facebook, Inc.',
        'MIT',
        '@react-native-async-storage/async-storage',
        '@react-native-community/netinfo',
      ),
      createCredit('date-fns', '© 2021 Sasha Koss and Lesha Koss', 'MIT', 'date-fns'),
      createCredit('Expo', '© 2015–present 650 Industries, Inc.', 'MIT', 'expo*', '@expo/*'),
      createCredit('Expo Speech Recognition', '© 2024 jamsch', 'MIT', 'expo-speech-recognition'),
      createCredit(
        'Expo Vector Icons',
        '© 2015 Joel Arvidsson, © 2020 650 Industries',
        'MIT',
        '@expo/vector-icons',
      ),
      createCredit('FlashList', '© 2022–present Shopify Inc.', 'MIT', '@shopify/flash-list'),
      createCredit(
        'Gesture Handler',
        '© 2016 Software Mansion',
        'MIT',
        'react-native-gesture-handler',
      ),
      createCredit('gluestack-ui', '© 2020 GeekyAnts', 'MIT', '@gluestack-ui/*'),
      createCredit('i18next', '© 2011–present i18next', 'MIT', 'i18next', 'react-i18next'),
      createCredit(
        'React, React Native',
        '© Meta Platforms, Inc. and affiliates',
        'MIT',
        'react',
        'react-dom',
        'react-native',
      ),
      createCredit(
        'React Native for Web',
        '© Nicolas Gallagher, © Meta Platforms, Inc. and affiliates',
        'MIT',
        'react-native-web',
      ),
      createCredit('React Native ML Kit', 'Ahmed Mahmoud', 'MIT', '@react-native-ml-kit/*'),
      createCredit(
        'React Native Screens',
        '© 2018 Software Mansion',
        'MIT',
        'react-native-screens',
      ),
      createCredit('React Native SVG', '© 2015–2016 Horcrux', 'MIT', 'react-native-svg'),
      createCredit(
        'Reanimated, Worklets',
        '© 2016 Software Mansion',
        'MIT',
        'react-native-reanimated',
        'react-native-worklets',
      ),
      createCredit(
        'Safe Area Context',
        '© 2019 Th3rd Wave',
        'MIT',
        'react-native-safe-area-context',
      ),
      createCredit('Zod', '© 2025 Colin McDonnell', 'MIT', 'zod'),
      createCredit('Zustand', '© 2019 Paul Henschel', 'MIT', 'zustand'),
    ],
  },
] as const;
