import { StyleSheet, type TextStyle } from 'react-native';

/** For a style that depends on a few sizes or colours: each variant is made once. */
export function cachedStyle<Args extends unknown[], Style extends TextStyle>(
  build: (...args: Args) => Style,
) {
  const made: Record<string, Style> = {};
  return (...args: Args) =>
    (made[args.join()] ??= StyleSheet.create({ style: build(...args) }).style);
}

export const filledWith = cachedStyle((backgroundColor: string) => ({ backgroundColor }));

export const colored = cachedStyle((color: string) => ({ color }));
