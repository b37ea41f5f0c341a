import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { stylesFor, useLook } from '../../styles/look';
import { corners, gaps } from '../../styles/tokens';
import { Row } from './Layout';
import { Words } from './Words';

function Message({ type, text1, isVisible }: ToastConfigParams<unknown>) {
  const styles = useStyles();
  const tones = useLook();
  const [Icon, color] =
    type === 'error' ? [CircleAlert, tones.danger] : [CircleCheck, tones.accent];
  if (!isVisible) return null;
  return (
    <Row role="alert" style={[styles.message, { borderColor: color }]}>
      <Icon color={color} size={22} />
      <Words style={styles.words}>{text1}</Words>
    </Row>
  );
}

const looks: ToastConfig = {
  info: toast => <Message {...toast} />,
  error: toast => <Message {...toast} />,
  success: () => null,
};

// Below the header, so that Back stays in reach.
const BELOW_HEADER = 64;

export function Toasts() {
  return <Toast config={looks} topOffset={useSafeAreaInsets().top + BELOW_HEADER} />;
}

const useStyles = stylesFor(tones => ({
  message: {
    marginHorizontal: gaps.l,
    padding: gaps.m,
    borderRadius: corners.panel,
    borderWidth: 1,
    backgroundColor: tones.panel,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.2)',
  },
  words: { flexShrink: 1 },
}));
