import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** Whether a phone's on-screen keyboard is open. iOS says so before it slides, and Android only after. */
export function useIsTyping(): boolean {
  const [isTyping, setIsTyping] = useState(false);
  useEffect(() => {
    const listening = [
      Keyboard.addListener('keyboardWillShow', () => setIsTyping(true)),
      Keyboard.addListener('keyboardDidShow', () => setIsTyping(true)),
      Keyboard.addListener('keyboardWillHide', () => setIsTyping(false)),
      Keyboard.addListener('keyboardDidHide', () => setIsTyping(false)),
    ];
    return () => listening.forEach((listener) => listener.remove());
  }, []);
  return isTyping;
}
