import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, type LayoutChangeEvent, type ScrollView } from 'react-native';

/** The distance from the top of the rating card to its note field, less a margin. */
const NOTE_OFFSET = 130;

type RatingScroll = {
  scrollRef: RefObject<ScrollView | null>;
  onCardLayout: (event: LayoutChangeEvent) => void;
  scrollToCard: () => void;
};

/** Scrolls to the rating card on request, and to its note field when the keyboard opens. */
export function useRatingScroll(): RatingScroll {
  const scrollRef = useRef<ScrollView>(null);
  const cardTopRef = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      scrollRef.current?.scrollTo({ y: cardTopRef.current + NOTE_OFFSET });
    });
    return () => subscription.remove();
  }, []);

  return {
    scrollRef,
    onCardLayout: (event) => {
      cardTopRef.current = event.nativeEvent.layout.y;
    },
    scrollToCard: () => scrollRef.current?.scrollTo({ y: cardTopRef.current }),
  };
}
