import { useNavigation } from '@react-navigation/native';
import type { Navigator, RootParams } from '../navigation/params';

export const useNavigator = () => useNavigation<Navigator>();

/** Opens a tab from anywhere, closing an invite or the like that lies over the tabs. */
export function useOpenTab() {
  const navigation = useNavigator();
  return (tab: RootParams['Home']) => navigation.navigate('Home', tab, { pop: true });
}
