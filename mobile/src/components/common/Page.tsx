import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { use, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAction } from '../../hooks/useAction';
import { stylesFor, useLook } from '../../styles/look';
import { gaps, MIN_TARGET } from '../../styles/tokens';
import { IconButton } from './Buttons';
import { Words } from './Words';

// About what a letter of a full-size title takes, and what the buttons beside it do.
const TITLE_LETTER_WIDTH = 18;
const SIDES_WIDTH = 2 * (MIN_TARGET + gaps.s);

interface BackdropProps {
  children: ReactNode;
  header?: ReactNode;
  /** Stays in view below the content, and above the keyboard. */
  footer?: ReactNode;
  /** Set when the content is a list that scrolls by itself. */
  ownScroll?: boolean;
  onRefresh?: () => Promise<unknown>;
}

/** A whole screen without a title: clear of the notch, the home bar and the keyboard. */
export function Backdrop({ children, header, footer, ownScroll, onRefresh }: BackdropProps) {
  const styles = useStyles();
  const { quiet } = useLook();
  const insets = useSafeAreaInsets();
  const isAboveTabs = use(BottomTabBarHeightContext) !== undefined;
  const pull = useAction(() => onRefresh?.());
  return (
    <View style={[styles.page, { paddingBottom: isAboveTabs ? 0 : insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
        {header}
        {ownScroll ? (
          <View style={[styles.fill, styles.content, styles.flush]}>{children}</View>
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            refreshControl={
              onRefresh && (
                <RefreshControl refreshing={pull.busy} onRefresh={pull.run} tintColor={quiet} />
              )
            }
          >
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

/** A titled screen, with Back when there is somewhere to go back to. */
export function Page({
  title,
  action,
  ...rest
}: Omit<BackdropProps, 'header'> & { title: string; action?: ReactNode }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirst = useNavigationState(stack => stack.routes[0]?.key === key);
  const isLong = title.length * TITLE_LETTER_WIDTH > useWindowDimensions().width - SIDES_WIDTH;
  const header = (
    <View style={styles.header}>
      <View style={styles.side}>
        {!isFirst && (
          <IconButton icon={ChevronLeft} label="Back" onPress={() => navigation.goBack()} />
        )}
      </View>
      <Words role="heading" kind={isLong ? 'longTitle' : 'title'} centred style={styles.fill}>
        {title}
      </Words>
      <View style={styles.side}>{action}</View>
    </View>
  );
  return <Backdrop header={header} {...rest} />;
}

const useStyles = stylesFor(tones => ({
  page: { flex: 1, backgroundColor: tones.page },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingHorizontal: gaps.s,
    paddingTop: gaps.s,
  },
  side: { width: MIN_TARGET },
  content: {
    flexGrow: 1,
    gap: gaps.m,
    paddingHorizontal: gaps.l,
    paddingTop: gaps.xs,
    paddingBottom: gaps.l,
  },
  flush: { paddingBottom: 0, gap: gaps.s },
  footer: { gap: gaps.s, paddingHorizontal: gaps.l, paddingTop: gaps.s, paddingBottom: gaps.m },
}));
