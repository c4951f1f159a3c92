import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Klasno',
  slug: 'klasno',
  scheme: 'klasno',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'dark',
  plugins: ['expo-router'],
};

export default config;
