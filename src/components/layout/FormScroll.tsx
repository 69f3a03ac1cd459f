import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, type ScrollViewProps } from 'react-native';

/** Scrolls a form whose text field comes last, and brings that field into view for the keyboard. */
export function FormScroll(props: ScrollViewProps) {
  const scroll = useRef<ScrollView>(null);

  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () => scroll.current?.scrollToEnd());
    return () => shown.remove();
  }, []);

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      // Android makes room for the keyboard only after it has reported it.
      onLayout={() => Keyboard.isVisible() && scroll.current?.scrollToEnd()}
      {...props}
    />
  );
}
