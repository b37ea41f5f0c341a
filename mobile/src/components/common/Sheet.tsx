import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetModalProvider,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useId, useRef, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { stylesFor } from '../../styles/look';
import { corners, gaps, MOTION_MS } from '../../styles/tokens';
import { IconButton } from './Buttons';
import { Column, Row } from './Layout';
import { Words } from './Words';

const useOpenSheets = create<string[]>(() => []);
const TIMING = { duration: MOTION_MS };

/** Wraps the screens, and takes them away from a screen reader while a sheet is up. */
export function SheetHost({ children }: { children: ReactNode }) {
  const covered = useOpenSheets(ids => ids.length > 0);
  return (
    <BottomSheetModalProvider>
      {/* If it could be flattened, each change would remount the native screens. */}
      <Column fill collapsable={false} aria-hidden={covered}>
        {children}
      </Column>
    </BottomSheetModalProvider>
  );
}

const Shade = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    accessibilityLabel="Dismiss"
  />
);

// The library's own background and handle call themselves sliders, which hides the contents.
function Ground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().ground]} />;
}

function Grip() {
  return <View style={useStyles().grip} />;
}

export interface SheetProps {
  title: string;
  onClose: () => void;
  children?: ReactNode;
}

/** It outlives its `Sheet` while it slides away, and is then out of reach of taps and screen readers. */
function Dialog({ id, title, onClose, children }: SheetProps & { id: string }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOpen = useOpenSheets(ids => ids.includes(id));
  return (
    <Column
      gap="m"
      role="dialog"
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[
        styles.content,
        { paddingBottom: insets.bottom + gaps.xl, pointerEvents: isOpen ? 'auto' : 'none' },
      ]}
    >
      <Row>
        <Words role="heading" aria-level={2} kind="heading" style={styles.title}>
          {title}
        </Words>
        <IconButton icon={X} label="Close" onPress={onClose} />
      </Row>
      {children}
    </Column>
  );
}

/**
 * Open for as long as it is rendered. Its contents are drawn at the root, outside any screen, so
 * they cannot use a screen's navigation hooks. `holdOpen` guards typed text against a stray swipe.
 */
export function Sheet({ title, onClose, holdOpen, children }: SheetProps & { holdOpen?: boolean }) {
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheetModal>(null);
  const id = useId();

  useEffect(() => {
    // A sheet rises above the keyboard only for a field of its own.
    Keyboard.dismiss();
    sheet.current?.present();
    useOpenSheets.setState(ids => [...ids, id], true);
    return () => useOpenSheets.setState(ids => ids.filter(other => other !== id), true);
  }, [id]);

  return (
    <BottomSheetModal
      ref={sheet}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + gaps.s}
      animationConfigs={TIMING}
      keyboardBlurBehavior="restore"
      enablePanDownToClose={!holdOpen}
      backdropComponent={holdOpen ? HeldShade : Shade}
      backgroundComponent={Ground}
      handleComponent={Grip}
      // The library also reports the end of the exit that follows an unmount.
      onDismiss={() => useOpenSheets.getState().includes(id) && onClose()}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Dialog id={id} title={title} onClose={onClose}>
          {children}
        </Dialog>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const HeldShade = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    pressBehavior="none"
    accessible={false}
  />
);

const useStyles = stylesFor(tones => ({
  ground: {
    backgroundColor: tones.page,
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: tones.divider,
  },
  grip: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: gaps.s,
    borderRadius: 2,
    backgroundColor: tones.divider,
  },
  content: { paddingHorizontal: gaps.panel },
  title: { flex: 1 },
}));
