import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { gradients } from '@/lib/theme';

interface CardProps {
  children: ReactNode;
  className?: string;
  variant?: 'default' | 'hero';
  onPress?: () => void;
  accessibilityLabel?: string;
  testID?: string;
}

export function Card({
  children,
  className = '',
  variant = 'default',
  onPress,
  ...props
}: CardProps): ReactNode {
  const isHero = variant === 'hero';
  const surfaceClass = isHero ? 'border-indicator/40' : 'border-line bg-card';
  const cardClass = `overflow-hidden rounded-card border ${surfaceClass} ${className}`;
  const gradient = isHero && (
    <LinearGradient
      colors={gradients.hero}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );

  if (!onPress) {
    return (
      <View className={cardClass} {...props}>
        {gradient}
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`${cardClass} active:opacity-70`}
      {...props}
    >
      {gradient}
      {children}
    </Pressable>
  );
}
