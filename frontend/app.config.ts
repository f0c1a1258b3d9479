import { type ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Hyrox Training',
  slug: 'hyrox-training',
  scheme: 'hyroxtraining',
  web: { bundler: 'metro', output: 'single' },
  plugins: ['expo-router'],
};

export default config;
