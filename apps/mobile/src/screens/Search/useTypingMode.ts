import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import { BackHandler, type TextInput } from 'react-native';

interface TypingMode {
  inputRef: RefObject<TextInput | null>;
  isTyping: boolean;
  startTyping: () => void;
  stopTyping: () => void;
}

/** Typing mode outlasts the field's focus, so that the diner can hide the keyboard to read the completions. */
export function useTypingMode(focusRequestId: number | undefined): TypingMode {
  const inputRef = useRef<TextInput>(null);
  const [isTyping, setIsTyping] = useState(false);
  const stopTyping = useCallback(() => {
    inputRef.current?.blur();
    setIsTyping(false);
  }, []);

  useEffect(() => {
    if (focusRequestId === undefined) return;
    // The field cannot take focus in the frame in which its tab becomes visible.
    const frameId = requestAnimationFrame(() => inputRef.current?.focus());
    setIsTyping(true);
    return () => cancelAnimationFrame(frameId);
  }, [focusRequestId]);

  useFocusEffect(
    useCallback(() => {
      if (!isTyping) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        stopTyping();
        return true;
      });
      return () => subscription.remove();
    }, [isTyping, stopTyping]),
  );

  return { inputRef, isTyping, startTyping: () => setIsTyping(true), stopTyping };
}
