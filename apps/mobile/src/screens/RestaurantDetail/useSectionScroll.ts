import { useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import {
  useAnimatedReaction,
  useAnimatedScrollHandler,
  useReducedMotion,
  useSharedValue,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** A section is current from this far before its top reaches the tab strip. */
const ACTIVATION_DISTANCE = 80;

export type Section = 'overview' | 'hours' | 'menu' | 'reviews';
/** `intro` is everything above the tab strip. */
type Block = Section | 'intro';

interface SectionScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  scrollY: SharedValue<number>;
  handleScroll: ScrollHandlerProcessed;
  /** The scroll offset at which the tab strip reaches the header. */
  pinOffset: number;
  currentSection: Section;
  scrollToSection: (section: Section) => void;
  createLayoutHandler: (block: Block) => (event: LayoutChangeEvent) => void;
}

/** Connects a tab strip to the sections of one scrolling page, in both directions. */
export function useSectionScroll(sections: readonly Section[], headerHeight: number): SectionScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [heights, setHeights] = useState<Partial<Record<Block, number>>>({});
  const [currentIndex, setCurrentIndex] = useState(0);
  const scrollY = useSharedValue(0);
  const sectionIndex = useSharedValue(0);
  const targetY = useSharedValue<number | null>(null);

  const pinOffset = (heights.intro ?? Infinity) - headerHeight;
  const offsets = sections.map((_, index) =>
    sections.slice(0, index).reduce((offset, section) => offset + (heights[section] ?? 0), pinOffset),
  );

  const handleScroll = useAnimatedScrollHandler(
    ({ contentOffset: { y }, contentSize, layoutMeasurement }) => {
      // A pressed tab stays selected on the way to its section, and when the page ends before that section's top.
      const target = targetY.get();
      const isApproachingTarget = target !== null && Math.abs(target - y) <= Math.abs(target - scrollY.get());
      scrollY.set(y);
      if (isApproachingTarget) return;

      targetY.set(null);
      const isAtEnd = y > 0 && y + layoutMeasurement.height >= contentSize.height - 1;
      const reachedCount = offsets.filter(offset => isAtEnd || offset - ACTIVATION_DISTANCE <= y).length;
      sectionIndex.set(Math.max(reachedCount - 1, 0));
    },
  );

  useAnimatedReaction(
    () => sectionIndex.get(),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setCurrentIndex, index);
    },
  );

  return {
    scrollViewRef,
    scrollY,
    handleScroll,
    pinOffset,
    currentSection: sections[currentIndex] ?? 'overview',
    scrollToSection(section) {
      if (heights.intro === undefined) return;
      const index = sections.indexOf(section);
      const y = Math.ceil(offsets[index] ?? 0);
      targetY.set(y);
      sectionIndex.set(index);
      scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
    },
    createLayoutHandler:
      block =>
      ({ nativeEvent: { layout } }) => {
        // A screen under another one can be laid out with no size.
        if (layout.height > 0) setHeights(previous => ({ ...previous, [block]: layout.height }));
      },
  };
}
