import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useId, useRef } from 'react';
import { Keyboard } from 'react-native';
import { createStore, useStore } from 'zustand';
import { MOTION_DURATION_MS } from '../../theme';

interface PresentationState {
  /** The sheet that opened last. */
  requestedId?: string;
  /** The sheet whose modal is mounted. */
  presentedId?: string;
}

const presentationStore = createStore<PresentationState>(() => ({}));

function releasePresentation(id: string): void {
  if (presentationStore.getState().presentedId === id) {
    presentationStore.setState({ presentedId: undefined });
  }
}

/**
 * Returns whether a sheet's modal is mounted, which includes the time to slide out.
 * iOS silently drops a second modal, so a sheet that opens closes the current one and waits for it.
 */
export function useSheetPresentation(isOpen: boolean, onClose: () => void): boolean {
  const id = useId();
  const navigation = useContext(NavigationContext);
  const isPresented = useStore(presentationStore, ({ presentedId }) => presentedId === id);
  const canPresent = useStore(presentationStore, ({ presentedId }) => isOpen && !presentedId);
  const onCloseRef = useRef(onClose);
  useEffect(() => {
    onCloseRef.current = onClose;
  });

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    Keyboard.dismiss();
    presentationStore.setState({ requestedId: id });
    const unsubscribers = [
      presentationStore.subscribe(({ requestedId }) => requestedId !== id && onCloseRef.current()),
      // A link or a notification can change the screen under the modal.
      navigation?.addListener('blur', () => onCloseRef.current()),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe?.());
  }, [id, isOpen, navigation]);

  useEffect(() => {
    if (canPresent) {
      presentationStore.setState({ presentedId: id });
    }
  }, [id, canPresent]);

  useEffect(() => {
    if (isOpen || !isPresented) {
      return undefined;
    }
    const timer = setTimeout(() => releasePresentation(id), MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [id, isOpen, isPresented]);

  useEffect(() => () => releasePresentation(id), [id]);

  return isPresented;
}
