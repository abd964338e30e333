import {
  createContext,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { ScreenScrollView } from '../../../components/layout/ScreenScrollView';
import type { FormFieldName } from '../../../store/editorDrafts/formValues';
import { SPACING } from '../../../theme';
import { ScrollRequestContext } from './ScrollRequestContext';

const ScrollToViewContext = createContext<(view: View) => void>(() => {});

/** The body of a tab. It scrolls to the FieldAnchor that the ScrollRequestContext names. */
export function TabScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  const scrollToView = useCallback((view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_x, y) => scrollViewRef.current?.scrollTo({ y }));
  }, []);

  return (
    <ScreenScrollView ref={scrollViewRef} contentContainerStyle={styles.scrollContent}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScreenScrollView>
  );
}

interface FieldAnchorProps {
  name: FormFieldName;
  /** Selects one of several anchors of the same field. */
  isActive?: boolean;
  children: ReactNode;
}

export function FieldAnchor({ name, isActive = true, children }: FieldAnchorProps): ReactElement {
  const viewRef = useRef<View>(null);
  const scrollRequest = use(ScrollRequestContext);
  const scrollToView = use(ScrollToViewContext);

  const scrollIfActive = useEffectEvent(() => {
    if (isActive && viewRef.current) scrollToView(viewRef.current);
  });
  useEffect(() => {
    if (scrollRequest?.fieldName === name) scrollIfActive();
  }, [scrollRequest, name]);

  return (
    <View ref={viewRef} collapsable={false} style={styles.anchor}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scrollContent: { paddingTop: SPACING.lg, paddingBottom: SPACING.xl },
  content: { gap: SPACING.lg },
  anchor: { gap: SPACING.sm },
});
